import {EMPTY_CACHE} from './cache';
import {selectQueuedSessions} from './selectors';

/** The server goes first, so that without a connection nothing is deleted at all. */
export async function deleteTrainingData({api, cache, store, sync, training}) {
  // Noted first: a workout that arrives meanwhile may be newer than the deletion.
  const cachedIds = store.getState().sessions.map(session => session.clientId);
  const me = await api.me.deleteTrainingData();
  training.workout.discard();
  training.correction.discard();
  cache.dropSessions(cachedIds);
  cache.put('earlier', EMPTY_CACHE.earlier);
  cache.put('awards', EMPTY_CACHE.awards);
  cache.put('me', me);
  // By name, because a copy may still be on its way to the server.
  const queuedIds = selectQueuedSessions(store.getState()).map(item => item.payload.clientId);
  new Set(queuedIds).forEach(training.deleteSession);
  await sync.now();
}
