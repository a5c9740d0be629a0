import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {saying} from './support/bodies.js';
import {runCommand, startProcess} from './support/cli.js';
import {scratchFolder} from './support/database.js';
import {clientOf, startServer} from './support/server.js';
import {activate} from './support/signIn.js';

const {app, config, gym} = await startServer();

async function output(...words) {
  const {exitCode, stdout, stderr} = await runCommand(config, ...words);
  assert.equal(exitCode, 0, stderr);
  return stdout.trim();
}

async function assertFails(where, words, expected) {
  const {exitCode, stdout, stderr} = await runCommand(where, ...words);
  assert.deepEqual([exitCode, stdout], [1, '']);
  assert.match(stderr, expected);
  assert.doesNotMatch(stderr, /\n\s+at /);
}

test('an operator sets up a gym and its admin beside a running server', async () => {
  const created = JSON.parse(
    await output('create-gym', '--name', 'North Gym', '--time-zone', 'europe/oslo'),
  );
  assert.equal(created.timeZone, 'Europe/Oslo');
  assert.deepEqual(JSON.parse(await output('list-gyms')).at(-1), created);

  const account = ['--gym', created.id, '--email', 'Admin@north.example'];
  const admin = JSON.parse(
    await output('create-user', ...account, '--name', 'Ada', '--role', 'admin'),
  );
  assert.ok((await (await activate(app, admin)).sync()).exercises.length > 50);

  const script = clientOf(app, await output('token', ...account));
  assert.equal((await script.sync()).me.id, admin.id);
  const reset = JSON.parse(await output('reset-user', ...account));
  assert.equal((await script.refused('GET', '/sync')).status, 401);
  assert.equal((await activate(app, reset)).user.id, admin.id);
});

test('a mistake gets one clear message', async () => {
  const cases = [
    [['create-gym', '--name', 'A', '--time-zone', 'Mars'], /such as Europe\/Berlin/],
    [['token', '--gym', randomUUID(), '--email', 'a@b.example'], /There is no gym/],
    [['token', '--gym', gym.id, '--email', 'a@b.example'], /no account for a@b.example/],
    [['serve', '--port', 'eighty'], /port must be a whole number/],
    [['demo', '--port', '0'], /holds a real gym/],
  ];
  await Promise.all(cases.map(([words, expected]) => assertFails(config, words, expected)));
  await assertFails(
    {...config, databaseUrl: 'mysql://x'},
    ['list-gyms'],
    /DATABASE_URL must look like/,
  );
});

test('the server logs JSON without tokens or words, explains a busy port and stops on SIGTERM', async t => {
  const {address, stop} = await startProcess(config, 'serve', '--log-level', 'debug');
  t.after(() => stop());
  const headers = {authorization: `Bearer ${gym.coach.token}`, 'content-type': 'application/json'};
  const body = JSON.stringify(saying('private words'));
  assert.equal(
    (await fetch(`${address}/change-requests`, {method: 'POST', headers, body})).status,
    200,
  );
  await fetch(`${address}/auth/done?code=private-code`);
  await fetch(`${address}/labels/private-ticket`);
  await assertFails(config, ['serve', '--port', new URL(address).port], /Port \d+ is in use/);

  const {exitCode, log} = await stop();
  assert.equal(exitCode, 0);
  assert.ok(
    log
      .trim()
      .split('\n')
      .map(line => JSON.parse(line))
      .some(line => line.route === '/change-requests'),
  );
  assert.doesNotMatch(log, new RegExp(`private|${gym.coach.token}`));
});

test('the demo accounts are offered by demo, and not by serve on the same data', async () => {
  const folder = {dataDir: scratchFolder()};
  for (const command of ['demo', 'serve']) {
    const {address, stop} = await startProcess(folder, command);
    const {items} = await (await fetch(`${address}/gyms`)).json();
    const query = `gymId=${items[0].id}&state=s&codeChallenge=${'c'.repeat(43)}`;
    const page = await (await fetch(`${address}/auth/sign-in?${query}`)).text();
    await stop();
    assert.equal(page.includes('sam@demo.example'), command === 'demo');
  }
});

test('a database from a newer release is refused untouched', async () => {
  const migrations = () => app.db.selectFrom('kysely_migration').selectAll().execute();
  await app.db
    .insertInto('kysely_migration')
    .values({name: '999-future', timestamp: '2999-01-01'})
    .execute();
  const before = await migrations();
  await assertFails(config, ['serve', '--port', '0'], /written by a newer release/);
  assert.deepEqual(await migrations(), before);
});
