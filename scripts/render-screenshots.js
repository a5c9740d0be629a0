// Makes the README's picture from the demo gym.
import {chromium} from '@playwright/test';
import sharp from 'sharp';
import playwrightConfig from '../playwright.config.js';
import {enterDemo, startDemo} from '../tests/browser/support.js';
import {MEMBER_TOUR, follow, reopen} from '../tests/browser/tour.js';

const SCALE = 1.5;
const TOAST_MS = 3000;
const {viewport, launchOptions} = playwrightConfig.use;

const demo = await startDemo();
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({viewport, deviceScaleFactor: SCALE});
const pictures = [];

async function picture(colorScheme, steps) {
  await follow(page, steps);
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(TOAST_MS);
  pictures.push(await page.screenshot());
}

async function trainOn() {
  const openSet = page.getByRole('checkbox', {checked: false});
  while (await page.waitForTimeout(300).then(() => openSet.count())) {
    await page.clock.fastForward('03:00');
    await openSet.first().click();
  }
}

try {
  await page.clock.install();
  await enterDemo(page, demo.address, 'Sam');
  await picture('light', ['Got it']);
  await picture('dark', [
    'Start workout',
    '+2.5 kg',
    () => page.clock.fastForward('04:00'),
    'Log set 1',
  ]);
  await picture('light', [trainOn, 'Finish']);
  await picture('light', [reopen, /^My requests/, /unread/]);
  await picture('dark', [reopen, ...MEMBER_TOUR.Chart]);
  await sharp(pictures, {join: {across: pictures.length, shim: 24, background: '#00000000'}})
    .png({palette: true})
    .toFile('docs/screenshots.png');
} finally {
  await browser.close();
  await demo.stop();
}
