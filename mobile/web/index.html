<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Gym Training</title>
    <link rel="icon" href="../assets/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <noscript>Gym Training needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
