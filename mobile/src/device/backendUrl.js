// babel.config.js checks this setting and writes it into the bundle.
export const backendUrl = process.env.GYM_BACKEND_URL;
