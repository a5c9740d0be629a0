import {execSync} from 'node:child_process';

const executablePath =
  process.env.CHROMIUM ?? execSync('command -v chromium', {encoding: 'utf8'}).trim();

export default {
  testDir: 'tests/browser',
  timeout: 120_000,
  expect: {timeout: 10_000},
  workers: 2,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 15_000,
    launchOptions: {executablePath},
  },
};
