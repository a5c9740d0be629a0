// What the people were shown as done, kept apart from the app, and what must follow from it.
//
// Every saved version of a workout has a note that extends the note of the version it was edited
// from, so the notes alone tell who has seen what.
import assert from 'node:assert/strict';

export const valuesOf = sets => sets.map(({id, weightKg, reps}) => ({id, weightKg, reps}));

export function createLedger(note) {
  const workouts = new Map();
  const threads = new Map();

  return {
    workouts,
    threads,

    started(clientId, phone) {
      workouts.set(clientId, {
        phone,
        ticked: [],
        versions: new Map(),
        rejected: new Set(),
        fate: 'kept',
      });
    },

    /** A phone that has not heard of a wipe goes by its clock, so a clock that jumps can mislead. */
    clockJumped(phone) {
      for (const workout of workouts.values()) {
        if (workout.phone === phone && !workout.hasArrived) {
          workout.clockJumped = true;
        }
      }
    },

    wiped() {
      for (const workout of workouts.values()) {
        workout.wipedAt = Date.now();
        // One that is still running may be finished afterwards.
        if (workout.fate !== 'deleted') {
          workout.fate = workout.hasArrived ? 'deleted' : workout.finishedAt ? 'wiped' : 'either';
        }
      }
    },

    arrived({clientId, wipes, sentAt}, wipesSoFar) {
      const workout = workouts.get(clientId);
      if (workout.hasArrived) {
        return;
      }
      workout.hasArrived = true;
      const transitMs = Date.now() + workout.phone.clockErrorMs - Date.parse(sentAt);
      const wasOvertaken = workout.finishedAt + transitMs > workout.wipedAt;
      const isInDoubt = wipes < wipesSoFar && (workout.clockJumped || wasOvertaken);
      if (workout.fate !== 'deleted' && isInDoubt) {
        note('outcomes', 'wipeOrderUnknowable', clientId);
        workout.fate = 'either';
      }
    },

    checkWorkouts(sessions) {
      const ids = sessions.map(session => session.clientId);
      assert.deepEqual(ids, [...new Set(ids)], 'A workout is stored twice');
      ids.forEach(id => assert.ok(workouts.get(id)?.finishedAt, `Nobody finished ${id}`));
      for (const [clientId, {fate, finishedAt, versions, rejected}] of workouts) {
        const stored = sessions.find(session => session.clientId === clientId);
        if (!stored) {
          assert.ok(fate !== 'kept' || !finishedAt, `Workout ${clientId} is lost`);
          continue;
        }
        assert.ok(fate === 'kept' || fate === 'either', `Deleted workout ${clientId} is back`);
        const saved = [...versions.keys()];
        const isBuiltOn = version => saved.some(other => other.startsWith(`${version}/`));
        const standing = saved.filter(version => !rejected.has(version) && !isBuiltOn(version));
        const kept = stored.note ?? '';
        const overrun = standing.filter(version => version !== kept);
        assert.deepEqual(overrun, [], `A correction of ${clientId} was lost unasked`);
        assert.ok(!rejected.has(kept), `${clientId} is the version that the member rejected`);
        assert.deepEqual(valuesOf(stored.sets), versions.get(kept), `Sets of ${clientId}`);
        stored.sets.forEach(() => note('outcomes', 'setsChecked'));
      }
    },

    /** Each writer's messages are there once, in the order in which they were written. */
    checkThreads(requests) {
      const ids = requests.map(request => request.clientId);
      assert.deepEqual(ids.sort(), [...threads.keys()].sort(), 'The threads differ');
      for (const {clientId, messages} of requests) {
        const written = threads.get(clientId);
        assert.equal(messages.length, written.length, `Messages in ${clientId}`);
        assert.equal(messages[0].clientId, clientId);
        for (const writer of new Set(written.map(each => each.writer))) {
          const own = written.filter(each => each.writer === writer);
          const stored = messages.filter(each => own.some(mine => mine.clientId === each.clientId));
          const textsOf = list => list.map(each => each.message);
          assert.deepEqual(textsOf(stored), textsOf(own), `${writer} in ${clientId}`);
        }
        messages.forEach(() => note('outcomes', 'messagesChecked'));
      }
    },
  };
}
