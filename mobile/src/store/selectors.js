// What screens read: the server's copy with the unsent writes laid over it, so that a pull never
// hides a change that is still queued.
import {createSelector, createSelectorCreator, lruMemoize} from 'reselect';
import {shallow} from 'zustand/shallow';
import {newestFirst} from '../../../rules/history.js';
import {recordsOf} from '../../../rules/records.js';

const mapBy = key => list => new Map(list.map(each => [each[key], each]));

const createListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallow},
});

/** Makes a selector of the queued writes of some kinds, which holds still while others change. */
export const queuedOf = (...kinds) =>
  createListSelector([state => state.outbox], outbox =>
    outbox.filter(item => kinds.includes(item.kind)),
  );

export const selectExercises = createSelector([state => state.exercises], mapBy('id'));
export const selectMachines = createSelector([state => state.machines], mapBy('id'));

export const selectMe = createSelector([state => state.me, queuedOf('profile')], (me, queued) =>
  Object.assign({}, me, ...queued.map(item => item.payload)),
);
export const selectUnits = state => selectMe(state).units;

export const selectActivePlan = state => state.plans.find(plan => plan.status === 'active') ?? null;

/** Sticky notes by exercise id. */
export const selectNotes = createSelector(
  [state => state.notes, queuedOf('note')],
  (notes, queued) =>
    new Map(
      [...notes, ...queued.map(item => item.payload)].map(each => [each.exerciseId, each.note]),
    ),
);

export const selectQueuedSessions = queuedOf('session', 'sessionDeletion');

/** The outbox item that a session is waiting behind, if any. */
export const selectQueuedSession = (state, clientId) =>
  selectQueuedSessions(state).find(item => item.payload.clientId === clientId);

/** The latest copy that the phone has of each session, by clientId; null for a deleted one. */
export const selectKnownSessions = createSelector(
  [state => state.sessions, state => state.deletedSessions, selectQueuedSessions],
  (sessions, deletedIds, queued) =>
    new Map([
      ...mapBy('clientId')(sessions),
      ...queued.map(({kind, payload}) => [payload.clientId, kind === 'session' ? payload : null]),
      ...deletedIds.map(clientId => [clientId, null]),
    ]),
);

export const selectSession = (state, clientId) => selectKnownSessions(state).get(clientId);

/** The cached and the unsent sessions, newest first. */
export const selectHistory = createSelector([selectKnownSessions], known =>
  [...known.values()].filter(Boolean).sort(newestFirst),
);

/** The history, followed by each exercise's last performance from before it. */
export const selectPerformances = createSelector(
  [selectHistory, selectKnownSessions, state => state.earlier],
  (history, known, earlier) =>
    [...history, ...earlier.sessions.filter(session => !known.has(session.clientId))].sort(
      newestFirst,
    ),
);

/** The bests from before the cached logs, less those of sessions that the phone knows better. */
export const selectEarlierRecords = createSelector(
  [selectKnownSessions, state => state.earlier],
  (known, earlier) => earlier.records.filter(record => !known.has(record.sessionClientId)),
);

export const selectRecords = createSelector(
  [selectHistory, selectExercises, selectEarlierRecords],
  recordsOf,
);

/** The writes that the member would miss if they were lost. */
export const selectUnsent = createListSelector([state => state.outbox], outbox =>
  outbox.filter(item => item.kind !== 'readMark'),
);
