// These commands are for the embedded database, so this file always uses SQLite.
import assert from 'node:assert/strict';
import {readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import sharp from 'sharp';
import {buildApp} from '../app.js';
import {photoForm, workout} from './support/bodies.js';
import {runCommand} from './support/cli.js';
import {scratchFolder} from './support/database.js';
import {addGym, clientOf} from './support/server.js';
import {activate} from './support/signIn.js';

const emptyFolder = () => ({dataDir: scratchFolder()});
const errorOf = async (...command) => (await runCommand(...command)).stderr;

test('a backup made while serving restores the data and photos, and phones carry on', async t => {
  const [live, spare] = [emptyFolder(), emptyFolder()];
  const file = path.join(scratchFolder(), 'gym.backup');
  const app = await buildApp(live);
  t.after(() => app.close());
  const gym = await addGym(app);
  const phone = await activate(app, await gym.addMember());
  const bench = gym.exerciseId('Bench press');
  const before = await phone.post('/sessions', workout([[bench, 80, 5]]));
  const png = await sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}})
    .png()
    .toBuffer();
  const photoPath = `/media/${(await phone.post('/media', photoForm(png))).photoKey}`;

  assert.equal(await errorOf(live, 'backup', file), '');
  const since = await phone.post('/sessions', workout([[bench, 90, 5]]));
  const {cursor, records} = await phone.sync();
  const {refreshToken} = await phone.post('/auth/refresh', {refreshToken: phone.refreshToken});

  assert.match(await errorOf(live, 'backup', file), /already exists/);
  assert.match(await errorOf(live, 'restore', file), /not empty/);
  assert.equal(await errorOf(spare, 'restore', file), '');
  const restoredApp = await buildApp(spare);
  t.after(() => restoredApp.close());
  const {accessToken} = await clientOf(restoredApp).post('/auth/refresh', {refreshToken});
  const samePhone = clientOf(restoredApp, accessToken);

  const {restored, sessions} = await samePhone.sync(cursor);
  assert.deepEqual([restored, sessions], [true, [before]]);
  assert.deepEqual(
    (await samePhone.send('GET', photoPath)).rawPayload,
    (await phone.send('GET', photoPath)).rawPayload,
  );
  await samePhone.post('/sessions', before);
  await samePhone.post('/sessions', since);
  assert.deepEqual((await samePhone.sync()).records, records);
});

test('a file that is no backup leaves the folder empty, and an empty folder gives no backup', async () => {
  const spare = emptyFolder();
  const file = path.join(scratchFolder(), 'notes.txt');
  writeFileSync(file, 'not a database');
  assert.match(await errorOf(spare, 'restore', file), /not a gym-training backup/);
  assert.match(await errorOf(spare, 'backup', `${file}.copy`), /holds no database/);
  assert.deepEqual(readdirSync(spare.dataDir), []);
});
