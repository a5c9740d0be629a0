// Each install fetches the dependencies and may compile SQLite, so these take minutes.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {photoForm, samplePhoto} from '../../../backend/test/support/bodies.js';
import {outputOf, startProcess} from '../../../backend/test/support/cli.js';
import {scratchFolder} from '../../../backend/test/support/database.js';
import {clientOf} from '../../../backend/test/support/server.js';
import {activate, enterDemo} from '../../../backend/test/support/signIn.js';

const CHECKOUT = new URL('../../..', import.meta.url);

// `npm run` puts the checkout's programs on the PATH, where they would hide a missing dependency.
const PATH = process.env.PATH.split(path.delimiter)
  .filter(folder => !folder.endsWith(path.join('node_modules', '.bin')))
  .join(path.delimiter);

const npm = (cwd, ...words) => execFileSync('npm', words, {cwd, env: {...process.env, PATH}});

const SOURCES = {
  'a packed file'() {
    const folder = scratchFolder();
    npm(fileURLToPath(CHECKOUT), 'pack', '--loglevel=warn', '--pack-destination', folder);
    return path.join(folder, readdirSync(folder)[0]);
  },
  'a git URL': () => `git+${CHECKOUT.href.replace(/\/$/, '')}`,
};

async function assertServesTheApp(server) {
  const get = url => server.inject({method: 'GET', url});
  const [script] = /\/assets\/[\w-]+\.js/.exec((await get('/')).body);
  for (const [url, type] of [
    [script, /javascript/],
    ['/fonts/Inter-Regular.ttf', /font/],
    ['/pages/page.css', /css/],
  ]) {
    const {statusCode, headers} = await get(url);
    assert.equal(statusCode, 200, url);
    assert.match(headers['content-type'], type);
  }
  const {headers} = await get(script);
  assert.equal(headers['content-encoding'], 'gzip');
  assert.match(headers['cache-control'], /immutable/);
  assert.equal((await get('/')).headers['cache-control'], 'no-cache');
}

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, it runs the demo and a real gym without React Native`, async t => {
    const folder = scratchFolder();
    writeFileSync(path.join(folder, 'package.json'), '{}');
    npm(folder, 'install', source());
    const installed = name => path.join(folder, 'node_modules', name);
    assert.deepEqual(
      readdirSync(installed('.')).filter(each => /react|vite/.test(each)),
      [],
    );
    assert.ok(!existsSync(installed('gym-training/backend/test')));
    const cli = installed('.bin/gym-training');

    const demo = await startProcess({cli, dataDir: path.join(folder, 'demo')}, 'demo');
    t.after(() => demo.stop());
    await assertServesTheApp(demo);
    const [demoGym] = (await clientOf(demo).get('/gyms')).items;
    const sam = await enterDemo(demo, demoGym.id, 'sam@demo.example');
    assert.ok((await sam.sync()).sessions.length > 10);

    const config = {cli, dataDir: path.join(folder, 'data')};
    const created = async words => JSON.parse(await outputOf(config, ...words.split(' ')));
    const gym = await created('create-gym --name North --time-zone Europe/Oslo');
    const account = await created(
      `create-user --gym ${gym.id} --email ada@north.example --name Ada --role admin`,
    );
    const server = await startProcess(config, 'serve');
    t.after(() => server.stop());
    await assertServesTheApp(server);
    const admin = await activate(server, account);
    assert.ok((await admin.post('/media', photoForm(await samplePhoto()))).photoKey);
  });
}
