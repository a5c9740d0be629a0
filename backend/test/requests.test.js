import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  daysAgo,
  newPlan,
  planDay,
  putPlan,
  saying,
  withFirstItem,
  workout,
} from './support/bodies.js';
import {addGym, startServer} from './support/server.js';

const {app, gym} = await startServer();
const {coach} = gym;
const press = gym.exerciseId('Shoulder press');
const raise = gym.exerciseId('Lateral raise');

async function askAboutPlan() {
  const member = await gym.addMember();
  const plan = await putPlan(
    coach,
    newPlan(member, [planDay('A', {exerciseId: press})], {activate: true}),
  );
  const about = {planId: plan.id, planItemId: plan.days[0].items[0].id, exerciseId: press};
  const request = await member.post('/change-requests', saying('My shoulder hurts', about));
  return {member, plan, request, path: `/change-requests/${request.id}`};
}

test('a thread goes from open to answered, open again and done', async () => {
  const {member, request, path} = await askAboutPlan();
  assert.deepEqual([request.status, request.reply], ['open', null]);
  const {cursor} = await member.sync();
  await coach.post(`${path}/reply`, saying('Go lighter'));
  const [answered] = (await member.sync(cursor)).changeRequests;
  assert.deepEqual(
    [answered.status, answered.reply, answered.waitingSince],
    ['answered', 'Go lighter', null],
  );

  assert.equal((await member.post(`${path}/messages`, saying('Still hurts'))).status, 'open');
  const done = await coach.patch(path, {status: 'done'});
  assert.deepEqual([done.status, done.reply], ['done', 'Go lighter']);
  assert.deepEqual(
    done.messages.map(({authorId, fromStaff}) => [authorId, fromStaff]),
    [
      [member.id, false],
      [coach.id, true],
      [member.id, false],
    ],
  );
});

test('queued messages arrive in order, each once, and a repeat does not reopen the thread', async () => {
  const member = await gym.addMember();
  const first = saying('A plan, please', {goal: 'muscle'});
  const second = saying('Three days a week');
  const reply = saying('Coming up');
  for (let round = 0; round < 2; round += 1) {
    const {id} = await member.post('/change-requests', first);
    await member.post(`/change-requests/${first.clientId}/messages`, second);
    await coach.post(`/change-requests/${id}/reply`, reply);
  }
  const {changeRequests, me} = await member.sync();
  assert.deepEqual(
    changeRequests.map(({status}) => status),
    ['answered'],
  );
  assert.deepEqual(
    changeRequests[0].messages.map(message => message.clientId),
    [first.clientId, second.clientId, reply.clientId],
  );
  assert.equal(me.goal, 'muscle');
});

test('a reply and its plan change are saved together or not at all', async () => {
  const {member, plan, path} = await askAboutPlan();
  const swapped = withFirstItem(plan, {exerciseId: raise});
  const refusalOf = async changes =>
    (
      await coach.refused(
        'POST',
        `${path}/reply`,
        saying('Swapped', {plan: {...swapped, ...changes}}),
      )
    ).code;
  assert.equal(await refusalOf({version: 7}), 'plan_conflict');
  assert.equal(await refusalOf({memberId: coach.id}), 'wrong_member');
  assert.equal((await member.get(path)).messages.length, 1);

  const body = saying('Swapped', {plan: swapped});
  await coach.post(`${path}/reply`, body);
  await coach.post(`${path}/reply`, body);
  const {plans, changeRequests} = await member.sync();
  const {planChange} = changeRequests[0].messages[1];
  assert.deepEqual([plans[0].version, plans[0].lastChange], [2, planChange]);
  assert.deepEqual(
    planChange.changes.map(({kind, before, after}) => [kind, before.exerciseId, after.exerciseId]),
    [['item_swapped', press, raise]],
  );
});

test("each side counts the other's unread messages, and the inbox holds no words", async () => {
  const {member, request, path} = await askAboutPlan();
  const inInbox = async () => (await coach.sync()).inbox.find(entry => entry.id === request.id);
  const {updatedAt} = await member.post(`${path}/messages`, saying('At the top'));
  assert.deepEqual(await inInbox(), {id: request.id, unread: 2, updatedAt});
  await coach.post(`${path}/read`, {count: 1});
  assert.equal((await inInbox()).unread, 1);

  await coach.post(`${path}/reply`, saying('I see'));
  assert.equal(await inInbox(), undefined);
  assert.equal((await member.get(path)).unread, 1);
  assert.equal((await member.post(`${path}/read`, {count: 99})).unread, 0);
  assert.equal((await member.post(`${path}/read`, {count: 1})).unread, 0);
  await coach.post(`${path}/reply`, saying('One more thing'));
  assert.equal((await member.get(path)).unread, 1);
  assert.deepEqual((await member.sync()).inbox, []);
});

test("only staff see the member's plan and last sets beside the thread", async () => {
  const {member, plan, path} = await askAboutPlan();
  await member.post('/sessions', workout([[press, 20, 10]], {startedAt: daysAgo(300)}));
  await member.post(
    '/sessions',
    workout(
      [
        [press, 10, 10, {warmup: true}],
        [press, 30, 8],
      ],
      {startedAt: daysAgo(200)},
    ),
  );
  const {startedAt} = await member.post('/sessions', workout([[raise, 5, 12]]));
  const {context} = await coach.get(path);
  assert.deepEqual([context.plan, context.lastTrainedAt], [plan, startedAt]);
  assert.deepEqual(
    context.lastSets.map(set => set.weightKg),
    [30],
  );
  assert.equal((await member.get(path)).context, undefined);
  assert.equal((await (await gym.addMember()).refused('GET', path)).status, 404);
});

test('staff page through open requests by longest wait', async t => {
  const busy = await addGym(app);
  const member = await busy.addMember();
  t.mock.timers.enable({apis: ['Date'], now: Date.now()});
  const ids = [];
  for (let index = 0; index < 33; index += 1) {
    t.mock.timers.tick(1000);
    ids.push((await member.post('/change-requests', saying(`Request ${index}`))).id);
  }
  await busy.coach.post(`/change-requests/${ids.pop()}/reply`, saying('Yes'));
  await member.post(`/change-requests/${ids[0]}/messages`, saying('Any news?'));

  const first = await busy.coach.get('/change-requests?status=open');
  const second = await busy.coach.get(`/change-requests?status=open&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(request => request.id),
    ids,
  );
  assert.deepEqual([first.counts, second.nextCursor], [{open: 32, answered: 1, done: 0}, null]);
  assert.deepEqual((await (await busy.addMember()).get('/change-requests')).items, []);
});

test('a message has 1 to 500 characters, and an emoji is one', async () => {
  const member = await gym.addMember();
  const refusalOf = async text =>
    (await member.refused('POST', '/change-requests', saying(text))).message;
  assert.equal(
    (await member.post('/change-requests', saying('💪'.repeat(500)))).message,
    '💪'.repeat(500),
  );
  assert.match(await refusalOf('a'.repeat(501)), /at most 500 characters/);
  assert.match(await refusalOf(' \n '), /can't be empty/);
  assert.match(await refusalOf('a\0b'), /can't be stored/);
});
