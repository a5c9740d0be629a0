// The running workout, the correction of a past one, and what becomes of them.
import {addExercises} from '../../../rules/workout/exercises.js';
import {finishWorkout} from '../../../rules/workout/finish.js';
import {reopenSession, startWorkout} from '../../../rules/workout/start.js';
import {newId} from '../device/ids';
import {sessionLane} from '../sync/writes';
import {selectExercises, selectPerformances, selectSession} from './selectors';

export function createTraining({store, disk, outbox, clock}) {
  const contextNow = () => {
    const state = store.getState();
    return {
      exercises: selectExercises(state),
      history: selectPerformances(state),
      newId,
      now: clock(),
    };
  };

  /** Disk first: the screen never shows a set that is not stored. */
  function keep(slot, workout) {
    disk.write(slot, workout);
    store.setState({[slot]: workout});
  }

  function queueSession(session) {
    const lane = outbox.inLane(sessionLane(session.clientId));
    const refused = lane.find(item => item.failure);
    // An edit of a refused copy takes its place and its revision, so a conflict is not overrun.
    const revision = refused?.payload.revision ?? session.revision;
    const payload = {...session, revision, wipes: store.getState().me.wipes};
    outbox.add('session', payload, refused ? lane : []);
  }

  const editorOf = slot => ({
    /** `rule(workout, context)` returns the changed workout. */
    change(rule) {
      const workout = store.getState()[slot];
      if (workout) {
        keep(slot, rule(workout, contextNow()));
      }
    },
    current: () => store.getState()[slot],
    discard: () => keep(slot, null),
    /** Queues the workout and returns its session; null if there is nothing to save. */
    finish() {
      const workout = store.getState()[slot];
      const session = workout && finishWorkout(workout, clock());
      if (session) {
        queueSession(session);
        keep(slot, null);
      }
      return session;
    },
  });

  const running = editorOf('workout');

  function start(day) {
    if (!store.getState().workout) {
      keep('workout', startWorkout(day, contextNow()));
    }
  }

  return {
    workout: running,
    correction: editorOf('correction'),
    start,

    load() {
      const workout = disk.read('workout');
      store.setState({workout, correction: disk.read('correction')});
      // A kill between queueing a workout and clearing it leaves both.
      if (workout && selectSession(store.getState(), workout.clientId) !== undefined) {
        running.discard();
      }
    },

    /** Adds an exercise to the running workout, or starts one with it. */
    addExercise(exerciseId) {
      start(null);
      running.change((workout, context) => addExercises(workout, [exerciseId], context));
    },

    /** Opens a session for correction, or resumes the correction that was left unsaved. */
    reopen(session) {
      const {correction} = store.getState();
      if (correction?.clientId !== session.clientId || correction.revision <= session.revision) {
        keep('correction', reopenSession(session, {newId}));
      }
    },

    deleteSession(clientId) {
      outbox.add('sessionDeletion', {clientId}, outbox.inLane(sessionLane(clientId)));
    },

    /** Settles a correction that another phone's got ahead of. */
    settleConflict(item, keepMine) {
      const lane = outbox.inLane(item.lane);
      // A second tap finds it settled.
      if (lane[0]?.id !== item.id) {
        return;
      }
      // Unsaved edits of this phone's copy would later pass for edits of the one that is kept.
      if (store.getState().correction?.clientId === item.payload.clientId) {
        keep('correction', null);
      }
      if (keepMine) {
        const {resent, ...mine} = lane[lane.length - 1].payload;
        outbox.add('session', {...mine, revision: item.failure.current.revision + 1}, lane);
      } else {
        // Newest first, so that a kill never frees a later copy from behind the refused one.
        lane.reverse().forEach(({id}) => outbox.discard(id));
      }
    },
  };
}
