import {EMPTY_CACHE} from './cache';
import {selectQueuedSessions} from './selectors';

/** The server goes first, so that without a connection nothing is deleted at all. */
export async function deleteTrainingData({api, cache, store, sync, training}) {
  const me = await api.me.deleteTrainingData();
  training.workout.discard();
  training.correction.discard();
  // By name, because a copy may still be on its way to the server.
  new Set(selectQueuedSessions(store.getState()).map(item => item.payload.clientId)).forEach(
    training.deleteSession,
  );
  cache.dropSessions(store.getState().sessions.map(session => session.clientId));
  cache.put('earlier', EMPTY_CACHE.earlier);
  cache.put('awards', EMPTY_CACHE.awards);
  cache.put('me', me);
  await sync.now();
}
