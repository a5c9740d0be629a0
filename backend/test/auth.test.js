import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '../../rules/weeks.js';
import {addGym, clientOf, startServer} from './support/server.js';
import {activate, PASSWORD, signIn, submitForm} from './support/signIn.js';

const {app, gym} = await startServer();
const anyone = clientOf(app);

const refresh = ({refreshToken}) => anyone.post('/auth/refresh', {refreshToken});
const refreshStatus = async ({refreshToken}) =>
  (await anyone.send('POST', '/auth/refresh', {refreshToken})).statusCode;
const syncStatus = async ({accessToken}) =>
  (await clientOf(app, accessToken).send('GET', '/sync')).statusCode;
const tryPassword = async (email, password) =>
  (await submitForm(app, 'sign-in', {gymId: gym.id, email, password})).response;
const pageOf = (gymId, state = 's') =>
  anyone.send(
    'GET',
    `/auth/sign-in?${new URLSearchParams({gymId, state, codeChallenge: 'c'.repeat(43), theme: 'dark'})}`,
  );

async function signedInMember() {
  const member = await gym.addMember();
  return {member, phone: await activate(app, member)};
}

test('an activation code sets the password once, however it is typed', async () => {
  const member = await gym.addMember();
  const sloppy = {
    ...member,
    email: ` ${member.email.toUpperCase()} `,
    activationCode: member.activationCode.toLowerCase().replaceAll('-', ' '),
  };
  assert.equal((await activate(app, sloppy)).user.id, member.id);
  assert.equal((await (await signIn(app, member)).sync()).me.id, member.id);
  await assert.rejects(activate(app, member, 'another password'), /used or has expired/);

  const {passwordHash} = await app.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', member.id)
    .executeTakeFirst();
  assert.match(passwordHash, /^\$argon2id\$/);
});

test('a short password is refused at its field, and the code stays good', async () => {
  const member = await gym.addMember();
  await assert.rejects(
    activate(app, member, 'short'),
    new RegExp(`${member.activationCode}[^]*at least 10 characters`),
  );
  assert.ok((await activate(app, member)).accessToken);
});

test('codes, access tokens and idle sign-ins expire', async t => {
  const {phone} = await signedInMember();
  const invited = await gym.addMember();
  t.mock.timers.enable({apis: ['Date'], now: Date.now() + 8 * DAY_MS});
  await assert.rejects(activate(app, invited), /used or has expired/);
  assert.equal(await syncStatus(phone), 401);
  const renewed = await refresh(phone);
  assert.equal(await syncStatus(renewed), 200);
  t.mock.timers.tick(181 * DAY_MS);
  assert.equal(await refreshStatus(renewed), 401);
});

test('the code comes back with the state, needs its verifier and works once', async () => {
  const {member} = await signedInMember();
  const fields = {gymId: gym.id, email: member.email, password: PASSWORD};
  const {response, code, codeVerifier, state} = await submitForm(app, 'sign-in', fields);
  assert.match(response.headers.location, /^\/auth\/done\?code=/);
  assert.equal(response.headers['set-cookie'], undefined);
  assert.equal(state, 'a&b');
  await anyone.post('/auth/token', {code, codeVerifier});
  assert.equal((await anyone.refused('POST', '/auth/token', {code, codeVerifier})).status, 401);

  const second = await submitForm(app, 'sign-in', fields);
  assert.equal(
    (await anyone.refused('POST', '/auth/token', {code: second.code, codeVerifier})).status,
    401,
  );
});

test('tries are throttled per account, and an unknown email is answered alike', async t => {
  const {member} = await signedInMember();
  const other = (await signedInMember()).member;
  const answersFor = async email => {
    const answers = [];
    for (let attempt = 0; attempt < 11; attempt += 1) {
      const {statusCode, body} = await tryPassword(email, 'not the password');
      answers.push([statusCode, /role="alert">(.*?)</.exec(body)[1]]);
    }
    return answers;
  };
  const answers = await answersFor(member.email);
  assert.deepEqual(
    answers.map(([status]) => status),
    [...Array(10).fill(401), 429],
  );
  assert.deepEqual(await answersFor('nobody@test.example'), answers);
  assert.equal((await tryPassword(member.email, PASSWORD)).statusCode, 429);
  assert.equal((await tryPassword(other.email, PASSWORD)).statusCode, 303);

  t.mock.timers.enable({apis: ['Date'], now: Date.now() + 16 * 60_000});
  assert.equal((await tryPassword(member.email, PASSWORD)).statusCode, 303);
});

test('a refresh token works until its successor is used, and then ends the sign-in', async () => {
  const {member, phone} = await signedInMember();
  const otherPhone = await signIn(app, member);
  await refresh(phone);
  const afterLostReply = await refresh(phone);
  const latest = await refresh(afterLostReply);

  assert.equal(await refreshStatus(phone), 401);
  assert.equal(await refreshStatus(latest), 401);
  assert.equal(await syncStatus(latest), 401);
  assert.equal(await refreshStatus(otherPhone), 200);
});

const ENDINGS = {
  'signing out': ({phone}) => anyone.post('/auth/sign-out', {refreshToken: phone.refreshToken}),
  'a password reset': ({member}) => gym.admin.post(`/accounts/${member.id}/reset`),
  deactivation: ({member}) => gym.admin.patch(`/accounts/${member.id}`, {active: false}),
  erasure: ({member}) => gym.admin.delete(`/accounts/${member.id}`),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} ends both tokens at once`, async () => {
    const {member, phone} = await signedInMember();
    await end({member, phone});
    assert.equal(await syncStatus(phone), 401);
    assert.equal(await refreshStatus(phone), 401);
    assert.equal(
      (await tryPassword(member.email, PASSWORD)).statusCode,
      name === 'signing out' ? 303 : 401,
    );
  });
}

test('the page shows names as text, may be framed only by the app, and offers no demo account', async () => {
  const odd = await addGym(app, {name: '<b>Löwen</b> Gym'});
  const {body, headers} = await pageOf(odd.id, '"><i>');
  assert.ok(body.includes('&lt;b&gt;Löwen') && body.includes('data-theme="dark"'));
  assert.doesNotMatch(body, /<b>|<i>|demo/i);
  assert.match(headers['content-security-policy'], /default-src 'none'.*frame-ancestors 'self'/);
  assert.equal((await anyone.send('POST', '/auth/demo', {})).statusCode, 404);
  assert.equal((await pageOf('no-such-gym')).statusCode, 400);
});

test('gyms are found whatever the case and accents', async () => {
  const {id} = await addGym(app, {name: 'Kraftwerk Zürich'});
  assert.deepEqual(await anyone.get('/gyms?search=%20ZURICH%20kraft'), {
    items: [{id, name: 'Kraftwerk Zürich'}],
  });
});
