// Every route is called by every kind of stranger to one member's things. An id that is out of the
// caller's reach must be answered like one that names nothing.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {isStaff} from '../../rules/vocabulary.js';
import {contentsOf, rewind} from './support/database.js';
import {furnishGym} from './support/furnish.js';
import {routeTable, sendCall} from './support/routes.js';
import {clientOf, startEmptyServer} from './support/server.js';

const {app} = await startEmptyServer();
const ROLES = {member: 'member', coach: 'coach', admin: 'admin'};
const home = await furnishGym(app, 'Home', {...ROLES, owner: 'member', former: 'admin'});
const away = await furnishGym(app, 'Away', ROLES);
const {owner, former} = home.people;
await home.people.admin.patch(`/accounts/${former.id}`, {active: false});

const signedOut = client => ({...client, gym: home, ids: owner.ids});
const CALLERS = {
  'no token': signedOut(clientOf(app)),
  'a made-up token': signedOut(clientOf(app, 'made-up')),
  'a deactivated admin': signedOut(clientOf(app, former.token)),
  'another member': {...home.people.member, gym: home},
  'a coach': {...home.people.coach, gym: home},
  'an admin': {...home.people.admin, gym: home},
  "another gym's member": {...away.people.member, gym: away},
  "another gym's coach": {...away.people.coach, gym: away},
  "another gym's admin": {...away.people.admin, gym: away},
};

const ALLOWED_ROLES = {user: Object.values(ROLES), staff: ['coach', 'admin'], admin: ['admin']};

function refusalFor({role}, {access}) {
  if (access === 'public' || ALLOWED_ROLES[access].includes(role)) {
    return null;
  }
  return role ? 403 : 401;
}

const reaches = (caller, {reach}) =>
  caller.gym === home && (reach === 'gym' || (reach === 'staff' && isStaff(caller.role)));

const tracesOf = ({secret, email, ids}) => [secret, email, ...Object.values(ids)].filter(Boolean);

/** `words` must stay unsaid, and rows that hold one of `keys` must stay as they are. */
function hiddenFrom(caller, route) {
  const isAway = caller.gym === away && route.access !== 'public';
  const people = isAway ? Object.values(home.people) : [owner];
  return reaches(caller, route)
    ? {words: [], keys: []}
    : {
        words: [...people, ...(isAway ? [home] : [])].flatMap(tracesOf),
        keys: [...people.flatMap(({id, ids}) => [id, ids.requestId]), ...(isAway ? [home.id] : [])],
      };
}

const baseline = await contentsOf(app.db);
const rowsOf = contents =>
  Object.values(contents)
    .flat()
    .map(row => JSON.stringify(row));
const rowsBefore = rowsOf(baseline);
let callCount = 0;

async function tryCall(caller, route, call) {
  const response = await sendCall(caller, route, call);
  callCount += 1;
  const {words, keys} = hiddenFrom(caller, route);
  const said = JSON.stringify(response.headers) + response.body;
  const sent = JSON.stringify(call);
  assert.deepEqual(
    words.filter(word => said.includes(word) && !sent.includes(word)),
    [],
    'leaked',
  );

  const rows = rowsOf(await contentsOf(app.db, Object.keys(baseline)));
  // A refused sign-in is counted.
  const mustStay =
    response.statusCode >= 400 && !call.form
      ? () => true
      : row => keys.some(key => row.includes(key));
  if (rows.join() !== rowsBefore.join()) {
    await rewind(app, baseline);
  }
  assert.deepEqual(rows.filter(mustStay), rowsBefore.filter(mustStay), 'changed');
  return response;
}

const outcomeOf = ({statusCode, body}) => (statusCode < 400 ? statusCode : `${statusCode} ${body}`);

function idsUsedBy(call, ids) {
  const used = new Set();
  call(new Proxy(ids, {get: (_ids, name) => used.add(name) && ids[name]}));
  return [...used];
}

async function tryCaller(caller, route, call) {
  const theirs = {...home.ids, ...owner.ids};
  const own = {...caller.gym.ids, ...caller.ids};
  const refusal = refusalFor(caller, route);
  const control = await tryCall(caller, route, call(own));
  if (route.access === 'public') {
    return;
  }
  assert.equal(control.statusCode, refusal ?? 200, control.body);

  // Each of the owner's ids alone among the caller's own, then all of them.
  const foreign = idsUsedBy(call, own).filter(name => own[name] !== theirs[name]);
  for (const names of [...foreign.map(name => [name]), ...(foreign.length > 1 ? [foreign] : [])]) {
    const swapped = idFor =>
      call({...own, ...Object.fromEntries(names.map(name => [name, idFor(name)]))});
    const response = await tryCall(
      caller,
      route,
      swapped(name => theirs[name]),
    );
    assert.ok(response.statusCode < 500);
    if (refusal) {
      assert.equal(response.statusCode, refusal);
    } else if (!reaches(caller, route)) {
      const unknown = await tryCall(
        caller,
        route,
        swapped(() => randomUUID()),
      );
      // Staff can read a member's thread, so they may be told why they can't write in it.
      const isExplained =
        caller.gym === home && isStaff(caller.role) && response.statusCode === 403;
      assert.ok(
        isExplained || outcomeOf(response) === outcomeOf(unknown),
        `${names}: ${response.body}`,
      );
    }
  }
}

const routes = routeTable();

for (const route of routes) {
  test(`${route.name} leaks and changes nothing of someone else's`, async () => {
    for (const [who, caller] of Object.entries(CALLERS)) {
      for (const call of route.calls) {
        await tryCaller(caller, route, call).catch(cause => {
          throw new Error(`As ${who}: ${cause.message}`, {cause});
        });
      }
    }
  });
}

test('no one can raise their own role, or move to another gym', async () => {
  const changed = await owner.patch('/me', {role: 'admin', gymId: away.id, active: false});
  assert.deepEqual([changed.role, changed.gymId, changed.active], ['member', home.id, true]);
});

after(() =>
  console.log(
    `${routes.length} routes × ${Object.keys(CALLERS).length} callers: ${callCount} calls`,
  ),
);
