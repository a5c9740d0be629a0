import jsQR from 'jsqr';
import sharp from 'sharp';
import {control, expect, signIn, tap, test, text} from './support.js';

const openRow = (page, title) => page.getByRole('button', {name: new RegExp(`^${title}`)}).click();

async function decode(element) {
  const {data, info} = await sharp(await element.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test("a member's large photo reaches the coach's screen at 1600 px", async ({
  backend,
  newPhone,
}) => {
  const gym = await backend.addGym();
  const [member, coach] = [await newPhone(), await newPhone()];
  await signIn(member, backend.address, await gym.addMember());
  await expect(text(member, 'Your coach has not assigned a plan yet')).toBeVisible();
  await tap(member, 'Scan');
  await member.getByLabel('Machine number').fill('15');
  await tap(member, 'Open machine', 'Report fault', 'Broken');
  const buffer = await sharp({create: {width: 4000, height: 3000, channels: 3, background: 'teal'}})
    .jpeg()
    .toBuffer();
  const chooser = member.waitForEvent('filechooser');
  await tap(member, 'Choose photo');
  await (await chooser).setFiles({name: 'sled.jpg', mimeType: 'image/jpeg', buffer});
  await expect(control(member, 'Remove photo')).toBeVisible();
  await tap(member, 'Send report');
  await expect(text(member, /Your gym has your report/)).toBeVisible();

  await signIn(coach, backend.address, await gym.addCoach());
  await tap(coach, 'Staff');
  await openRow(coach, 'Faults');
  await tap(coach, 'Photo from Mia Test');
  await expect(coach.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('a label reads back as its machine, on a dark screen and on the printed page', async ({
  backend,
  newPhone,
}) => {
  const gym = await backend.addGym();
  const {qrCode} = gym.machine('Chest press');
  const page = await newPhone({colorScheme: 'dark'});
  await signIn(page, backend.address, await gym.addCoach());
  await tap(page, 'Staff');
  await openRow(page, 'Catalogue');
  await tap(page, 'QR label of Chest press');
  expect(await decode(page.getByRole('img', {name: 'QR code of machine 4'}))).toBe(qrCode);

  const opened = page.context().waitForEvent('page');
  await tap(page, 'Print label');
  const printed = await opened;
  await printed.emulateMedia({media: 'print'});
  await expect(printed.getByText('Chest press')).toBeVisible();
  expect(await decode(printed)).toBe(qrCode);
});
