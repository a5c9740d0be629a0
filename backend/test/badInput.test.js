// Every field that a route's schemas name gets every bad value, and then seeded mixtures of them.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {placesIn, withValue} from './support/badValues.js';
import {contentsOf, rewind} from './support/database.js';
import {furnishGym} from './support/furnish.js';
import {routeTable, sendCall} from './support/routes.js';
import {startEmptyServer} from './support/server.js';

const SEED = Number(process.env.SEED ?? 1);
const MIXTURES = Number(process.env.MIXTURES ?? 30);

const {app} = await startEmptyServer();
const gym = await furnishGym(app, 'Home', {admin: 'admin', member: 'member'});
const {admin, member} = gym.people;
const baseline = await contentsOf(app.db);
const routes = routeTable();
let inputCount = 0;

function assertAnswered({statusCode, headers, body}, what) {
  inputCount += 1;
  assert.ok(statusCode < 500, `${statusCode} for ${what}`);
  assert.equal(headers['x-content-type-options'], 'nosniff', what);
  if (statusCode >= 400 && body && !headers['content-type'].startsWith('text/html')) {
    const {code, message} = JSON.parse(body).error;
    assert.ok(code && message && message.length < 1000, `${body.slice(0, 200)} for ${what}`);
  }
}

const RAW_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', Buffer.from([0xff, 0xfe, 0])],
  ['application/json', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ['text/plain', 'hello'],
  ['application/xml', '<a/>'],
  ['application/x-www-form-urlencoded', 'a=%zz&&='],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
  ['multipart/form-data; boundary=b', '--b--'],
  [';', 'a'],
];

/** Whatever was accepted must not break what reads it. */
async function assertStillReadable() {
  for (const route of routes.filter(
    ({method, access}) => method === 'GET' && access !== 'public',
  )) {
    const response = await sendCall(admin, route, route.calls[0]({...gym.ids, ...admin.ids}));
    assert.equal(response.statusCode, 200, route.name);
  }
}

for (const route of routes) {
  test(`${route.name} answers bad input without a server error`, async t => {
    t.after(() => rewind(app, baseline));
    // The admin must keep their own account.
    const ids = {...gym.ids, ...(route.access === 'admin' ? member : admin).ids};
    const goodCall = () => route.calls[0](ids);
    const places = placesIn(route, goodCall());

    async function tryChanges(changes) {
      const call = changes.reduce(
        (soFar, [path, value]) => withValue(soFar, path, value),
        goodCall(),
      );
      const what = JSON.stringify(changes).slice(0, 300);
      assertAnswered(await sendCall(admin, route, call), what);
      if (call.form) {
        assertAnswered(await sendCall(admin, route, {body: call.form}), `JSON ${what}`);
      }
    }

    for (const {path, values} of places) {
      for (const value of values) {
        await tryChanges([[path, value]]);
      }
    }
    if (places.length > 0) {
      const change = fc
        .constantFrom(...places)
        .chain(({path, values}) =>
          fc.tuple(
            fc.constant(path),
            fc.oneof(fc.constantFrom(...values), fc.jsonValue(), fc.string({unit: 'binary'})),
          ),
        );
      for (const changes of fc.sample(fc.array(change, {minLength: 1, maxLength: 3}), {
        seed: SEED,
        numRuns: MIXTURES,
      })) {
        await tryChanges(changes);
      }
    }
    if (!['GET', 'HEAD'].includes(route.method)) {
      const url = route.url.replace(/:\w+/, goodCall().param);
      for (const [type, bytes] of RAW_BODIES) {
        assertAnswered(await admin.send(route.method, url, bytes, {'content-type': type}), type);
      }
    }
    await assertStillReadable();
  });
}

test('a broken address or cursor is refused', async () => {
  const cursorOf = value => Buffer.from(`${member.id}${value}`).toString('base64url');
  const urls = ['/%', '/plans/%zz', '/%00', '/assets', '/pages/', '//', '/sync?since=%ff'];
  for (const list of ['sessions', 'members', 'faults', 'change-requests']) {
    urls.push(
      ...['', '\0', '\ud800', 'x'.repeat(5000)].map(value => `/${list}?cursor=${cursorOf(value)}`),
    );
  }
  const parts = (await admin.sync()).cursor.split('.');
  for (const index of parts.keys()) {
    urls.push(
      ...['0', '9999999999', '-1'].map(part => `/sync?since=${parts.with(index, part).join('.')}`),
    );
  }
  for (const url of urls) {
    assertAnswered(await admin.send('GET', url), url);
  }
  assertAnswered(await admin.send('POST', '/nowhere', {}), 'POST /nowhere');
});

test('the longest name and email can be stored together', async () => {
  const route = routes.find(({name}) => name === 'POST /accounts');
  const longest = (field, length) =>
    placesIn(route, {body: {}})
      .find(({path}) => path[1] === field)
      .values.findLast(value => value?.length === length);
  const account = {
    email: longest('email', 254),
    displayName: longest('displayName', 100),
    role: 'member',
  };
  assertAnswered(await admin.send('POST', '/accounts', account), 'the longest account');
});

after(() => console.log(`${inputCount} bad inputs`));
