// Two server processes on one PostgreSQL database.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import pg from 'pg';
import {
  corrected,
  newPlan,
  photoForm,
  planDay,
  putPlan,
  recordOf,
  report,
  samplePhoto,
  saying,
} from '../../backend/test/support/bodies.js';
import {activate, PASSWORD, signIn, submitForm} from '../../backend/test/support/signIn.js';
import {as, DATABASES, seedGym, serve, sortedClientIds, times, until} from './support.js';

const ROUNDS = Number(process.env.ROUNDS ?? 25);

const config = await DATABASES.PostgreSQL({after});
// Both find the database empty, and race to create its tables.
const servers = await Promise.all([serve({after}, config), serve({after}, config)]);
const gym = await seedGym(config, 12);
const [north, south] = servers;
const nextMember = () => gym.members.pop();

/** `count` calls at once, shared between the servers. */
const together = (person, count, call) =>
  Promise.all(times(count, index => call(as(person, servers[index % 2]), index)));
const statusesOf = responses => responses.map(response => response.statusCode).sort();

function race(name, round) {
  test(name, async t => {
    const member = nextMember();
    for (let index = 0; index < ROUNDS; index += 1) {
      await round(member, index);
    }
    t.diagnostic(`${ROUNDS} races`);
  });
}

test('a sign-in, a photo and a catalogue change made on one server hold on the other', async () => {
  const member = nextMember();
  const {code, codeVerifier} = await submitForm(north, 'activate', {...member, password: PASSWORD});
  const tokens = await as({}, south).post('/auth/token', {code, codeVerifier});
  const {accessToken: token, refreshToken} = await as({}, north).post('/auth/refresh', tokens);

  const {photoKey} = await as({token}, south).post('/media', photoForm(await samplePhoto()));
  const [first, second] = await together({token}, 2, client =>
    client.send('GET', `/media/${photoKey}`),
  );
  assert.deepEqual(
    [first.headers['content-type'], first.rawPayload],
    ['image/jpeg', second.rawPayload],
  );

  const {cursor} = await as({token}, south).sync();
  const added = await as(gym.coach, north).post('/exercises', {
    name: 'Sled',
    primaryMuscle: 'quads',
  });
  assert.deepEqual((await as({token}, south).sync(cursor)).exercises.at(-1), added);

  await as({}, north).post('/auth/sign-out', {refreshToken});
  assert.equal((await as({token}, south).refused('GET', '/sync')).status, 401);
});

test('the servers share the count of tries, and a code works on only one', async () => {
  const member = nextMember();
  const post = (form, count, password) =>
    Promise.all(
      times(
        count,
        async index => (await submitForm(servers[index % 2], form, {...member, password})).response,
      ),
    );
  assert.deepEqual(statusesOf(await post('activate', 4, PASSWORD)), [303, 401, 401, 401]);
  await signIn(north, member);
  assert.deepEqual(statusesOf(await post('sign-in', 14, 'a wrong guess')), [
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
});

race('one workout is stored once, and one of its rival corrections wins', async (member, round) => {
  const session = gym.newWorkout();
  const stored = await together(member, 6, client => client.post('/sessions', session));
  assert.equal(new Set(stored.map(copy => copy.id)).size, 1);
  const answers = await together(member, 4, (client, index) =>
    client.send('POST', '/sessions', corrected(session, {weightKg: 61 + round * 4 + index})),
  );
  assert.deepEqual(statusesOf(answers), [200, 409, 409, 409]);
  const {sessions, records} = await as(member, north).sync();
  assert.equal(sessions.length, round + 1);
  assert.equal(
    recordOf(records, gym.bench, 'max_weight').value,
    answers.find(answer => answer.statusCode === 200).json().sets[0].weightKg,
  );
});

race('a workout that is sent and deleted at once stays deleted', async member => {
  const session = gym.newWorkout();
  await together(member, 4, (client, index) =>
    index === 3
      ? client.delete(`/sessions/${session.clientId}`)
      : client.post('/sessions', session),
  );
  const {sessions, records} = await as(member, south).sync();
  assert.deepEqual([sessions, records], [[], []]);
});

race('of plans activated at once one is active, and of edits one is taken', async member => {
  const days = () => [planDay('Push', {exerciseId: gym.bench})];
  await together(gym.coach, 4, client =>
    putPlan(client, newPlan(member, days(), {activate: true})),
  );
  const {plans} = await as(member, south).sync();
  assert.deepEqual(
    plans.map(plan => plan.status),
    ['active'],
  );
  const edits = await together(gym.coach, 4, (client, index) =>
    client.send('PUT', `/plans/${plans[0].id}`, {...plans[0], name: `Edit ${index}`}),
  );
  assert.deepEqual(statusesOf(edits), [200, 409, 409, 409]);
});

race('reports of one machine become one fault that counts each person once', async member => {
  const reports = [member, gym.coach, gym.admin].map((person, index) => [
    person,
    report(gym.machineId('Pec deck'), index ? 'noisy' : 'broken'),
  ]);
  await Promise.all(
    reports.map(([person, body]) => together(person, 2, client => client.post('/faults', body))),
  );
  const {items} = await as(gym.coach, north).get('/faults?status=open');
  assert.deepEqual(
    items.map(fault => [fault.reportCount, fault.reports.length, fault.blocking]),
    [[3, 3, true]],
  );
  await as(gym.coach, north).patch(`/faults/${items[0].id}`, {status: 'resolved'});
  assert.deepEqual((await as(member, south).sync()).faults, []);
});

race('messages from both sides of a thread are each kept once', async member => {
  const opening = saying('Hello');
  const [{id}] = await together(member, 2, client => client.post('/change-requests', opening));
  const [question, answer] = [saying('And this?'), saying('Yes')];
  await Promise.all([
    together(member, 2, client => client.post(`/change-requests/${id}/messages`, question)),
    together(gym.coach, 2, client => client.post(`/change-requests/${id}/reply`, answer)),
  ]);
  const {messages} = await as(member, north).get(`/change-requests/${id}`);
  assert.deepEqual(sortedClientIds(messages), sortedClientIds([opening, question, answer]));
});

race('a cursor that goes from server to server misses no concurrent write', async member => {
  let {cursor} = await as(member, north).sync();
  const seen = new Set();
  let sent;
  const writing = together(member, 10, client => client.post('/sessions', gym.newWorkout())).then(
    all => (sent = all),
  );
  for (let turn = 0, isLast = false; !isLast && turn < 1000; turn += 1) {
    isLast = Boolean(sent);
    const reply = await as(member, servers[turn % 2]).sync(cursor);
    assert.deepEqual([reply.restored, reply.replaced.includes('sessions')], [undefined, false]);
    reply.sessions.forEach(session => seen.add(session.clientId));
    ({cursor} = reply);
  }
  await writing;
  assert.deepEqual([...seen].sort(), sortedClientIds(sent));
});

race('a reset ends a sign-in that is being refreshed at that moment', async member => {
  const reset = () => as(gym.admin, north).post(`/accounts/${member.id}/reset`);
  const {refreshToken} = await activate(south, await reset());
  const [refreshes] = await Promise.all([
    together({}, 4, client => client.send('POST', '/auth/refresh', {refreshToken})),
    reset(),
  ]);
  for (const response of refreshes) {
    assert.ok([200, 401].includes(response.statusCode));
    const tokens = {refreshToken, ...response.json()};
    const phone = as({token: tokens.accessToken}, south);
    assert.equal((await phone.refused('GET', '/sync')).status, 401);
    assert.equal((await phone.refused('POST', '/auth/refresh', tokens)).status, 401);
  }
});

test('both servers carry on after the database drops their connections under writes', async () => {
  const member = nextMember();
  const workouts = times(40, () => gym.newWorkout());
  const delivering = together(member, workouts.length, (client, index) =>
    until(async () => {
      const {statusCode} = await client.send('POST', '/sessions', workouts[index]);
      assert.ok(statusCode === 200 || statusCode >= 500);
      return statusCode === 200;
    }),
  );
  const operator = new pg.Client(config.databaseUrl);
  await operator.connect();
  await operator.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await operator.end();
  await delivering;
  assert.deepEqual(
    sortedClientIds((await as(member, north).sync()).sessions),
    sortedClientIds(workouts),
  );
});
