// Each user and each gym counts the changes to each part of a sync. A write raises the counter in
// its own transaction, and so holds that row's lock until it commits: counters rise in commit
// order, and one member's writes run one at a time. Lock a user before their gym.
import {LRUCache} from 'lru-cache';
import {prepared} from '../../database/prepared.js';
import {found} from '../../http/errors.js';

export const USER_REVISIONS = [
  'profileRev',
  'plansRev',
  'sessionsRev',
  'earlierRev',
  'recordsRev',
  'requestsRev',
  'notesRev',
];

export const GYM_REVISIONS = [
  'settingsRev',
  'catalogueRev',
  'assistedRev',
  'faultsRev',
  'inboxRev',
];

export const raised = (eb, revision) => ({[revision]: eb(revision, '+', 1)});

const raisers = (table, revisions, returning) =>
  Object.fromEntries(
    revisions.map(revision => [
      revision,
      prepared((db, {id}) =>
        db
          .updateTable(table)
          .set(eb => raised(eb, revision))
          .where('id', '=', id)
          .returning(returning),
      ),
    ]),
  );

const USER_STATE = ['id', 'sessionsRev', 'earlierBefore', 'wipes', 'wipedAt'];
const raiseUser = raisers('users', USER_REVISIONS, USER_STATE);
const raiseGym = raisers('gyms', GYM_REVISIONS, ['id']);

/** → the state of the user's training data, which holds until the transaction ends */
export async function touchUser(trx, id, revision) {
  const [state] = await raiseUser[revision](trx, {id});
  return found(state, 'member');
}

export const touchGym = (trx, id, revision) => raiseGym[revision](trx, {id});

/** Waits for the user's other writes without announcing a change. */
export async function lockUser(trx, id) {
  const state = await trx
    .updateTable('users')
    .set(eb => ({wipes: eb.ref('wipes')}))
    .where('id', '=', id)
    .returning([...USER_STATE, 'awardsCheckedRev'])
    .executeTakeFirst();
  return found(state, 'member');
}

/**
 * Keeps what `load(db, gymId)` gives until the gym's counter moves. The actor brings the counters
 * fresh from the database, so this stays right with several servers.
 */
export function cachedPerGym(revision, load) {
  const cache = new LRUCache({max: 100});
  return async (db, actor) => {
    const version = `${actor.epoch} ${actor[revision]}`;
    const cached = cache.get(actor.gymId);
    if (cached?.version === version) {
      return cached.value;
    }
    const value = await load(db, actor.gymId);
    cache.set(actor.gymId, {version, value});
    return value;
  };
}
