import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {connect} from 'node:net';
import {json} from 'node:stream/consumers';
import {test} from 'node:test';
import {recordOf, saying} from '../../backend/test/support/bodies.js';
import {as, DATABASES, seedGym, serve, sortedClientIds, until} from './support.js';

const KILLS = Number(process.env.KILLS ?? 10);

/** A member who writes until the server is gone, and remembers what it did and did not confirm. */
function writerFor(member, gym, onConfirmed) {
  const confirmed = {'/sessions': [], '/change-requests': []};
  let unanswered;

  function nextWrite() {
    const {length} = confirmed['/sessions'];
    return confirmed['/change-requests'].length < Math.min(length / 10, 40)
      ? ['/change-requests', saying('Still there?')]
      : ['/sessions', gym.newWorkout(20 + length / 8)];
  }

  async function write(server) {
    unanswered ??= nextWrite();
    const [url] = unanswered;
    confirmed[url].push(await as(member, server).post(...unanswered));
    unanswered = null;
    onConfirmed();
  }

  async function writeUntilGone(server) {
    try {
      for (;;) {
        await write(server);
      }
    } catch (error) {
      assert.match(error.message, /fetch failed|terminated/);
    }
  }

  /** The write that was cut off is sent again, as a phone would. */
  async function assertNothingLost(server) {
    await write(server);
    const {sessions, changeRequests, records} = await as(member, server).sync();
    const byClientId = list => new Map(list.map(entry => [entry.clientId, entry]));
    assert.deepEqual(byClientId(sessions), byClientId(confirmed['/sessions']));
    assert.deepEqual(
      sortedClientIds(changeRequests),
      sortedClientIds(confirmed['/change-requests']),
    );
    assert.ok(changeRequests.every(thread => thread.messages.length === 1));
    assert.equal(
      recordOf(records, gym.bench, 'max_weight').value,
      confirmed['/sessions'].at(-1).sets[0].weightKg,
    );
    const {items} = await as(member, server).get(`/exercises/${gym.bench}/progress`);
    assert.equal(items.length, sessions.length);
  }

  return {writeUntilGone, assertNothingLost};
}

for (const [kind, emptyDatabase] of Object.entries(DATABASES)) {
  test(`${kind}: kill -9 under writes loses nothing that was confirmed`, async t => {
    const config = await emptyDatabase(t);
    const gym = await seedGym(config, 8);
    let confirmedCount = 0;
    const writers = gym.members.map(member => writerFor(member, gym, () => (confirmedCount += 1)));
    let server = await serve(t, config);
    for (let kill = 0; kill < KILLS; kill += 1) {
      const writing = Promise.all(writers.map(writer => writer.writeUntilGone(server)));
      const enough = confirmedCount + 20 + ((kill * 37) % 60);
      await Promise.race([until(() => confirmedCount >= enough), writing]);
      await server.stop('SIGKILL');
      await writing;
      server = await serve(t, config);
      await Promise.all(writers.map(writer => writer.assertNothingLost(server)));
    }
    t.diagnostic(`${KILLS} kills, ${confirmedCount} confirmed writes`);
  });

  test(`${kind}: SIGTERM answers the requests under way, and takes no new ones`, async t => {
    const config = await emptyDatabase(t);
    const gym = await seedGym(config, 1);
    const [member] = gym.members;
    const server = await serve(t, config);
    const workouts = [gym.newWorkout(), gym.newWorkout(), gym.newWorkout()];
    const headers = {
      authorization: `Bearer ${member.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const calls = workouts.map(() =>
      request(`${server.address}/sessions`, {method: 'POST', headers}),
    );
    // Browsers open connections that they never use.
    const unused = connect(new URL(server.address).port, '127.0.0.1').resume();
    await Promise.all([once(unused, 'connect'), ...calls.map(call => once(call, 'continue'))]);
    await as(member, server).sync();

    const stopped = server.stop('SIGTERM');
    await Promise.all([once(unused, 'close'), until(() => server.logSoFar().includes('stopping'))]);
    assert.notEqual(
      await fetch(`${server.address}/health`).then(reply => reply.status, String),
      200,
    );
    const answers = calls.map(async (call, index) =>
      json((await once(call.end(JSON.stringify(workouts[index])), 'response'))[0]),
    );
    assert.deepEqual(sortedClientIds(await Promise.all(answers)), sortedClientIds(workouts));
    assert.equal((await stopped).exitCode, 0);

    const {sessions} = await as(member, await serve(t, config)).sync();
    assert.deepEqual(sortedClientIds(sessions), sortedClientIds(workouts));
  });
}
