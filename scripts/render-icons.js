// Renders every icon of the Android and iOS projects from mobile/assets/icon.svg.
import {mkdir, readFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

const inMobile = path => fileURLToPath(new URL(`../mobile/${path}`, import.meta.url));

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/GymTraining/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const rounded = await readFile(inMobile('assets/icon.svg'), 'utf8');
const square = rounded.replace(/(id="ground".*?) rx="\d+"/, '$1');
const markAlone = rounded.replace(/<rect id="ground".*?\/>/, '');
const framed = viewBox => markAlone.replace(/viewBox=".*?"/, `viewBox="${viewBox}"`);
// A launcher shows only the middle two thirds of an adaptive icon.
const adaptive = framed('-32 -32 172 172');
const statusBar = framed('8 8 92 92');

async function render(svg, size, path, {opaque = false} = {}) {
  await mkdir(dirname(inMobile(path)), {recursive: true});
  const image = sharp(Buffer.from(svg), {density: 900}).resize(size, size);
  await (opaque ? image.removeAlpha() : image).toFile(inMobile(path));
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await render(rounded, 48 * scale, `${ANDROID}/mipmap-${density}/ic_launcher.png`);
  await render(adaptive, 108 * scale, `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`);
  await render(statusBar, 24 * scale, `${ANDROID}/drawable-${density}/ic_notification.png`);
  await render(rounded, 96 * scale, `${ANDROID}/drawable-${density}/launch_icon.png`);
}
for (const scale of [2, 3]) {
  await render(rounded, 96 * scale, `${IOS}/LaunchIcon.imageset/icon@${scale}x.png`);
}
// The App Store refuses an icon with an alpha channel.
await render(square, 1024, `${IOS}/AppIcon.appiconset/icon.png`, {opaque: true});
