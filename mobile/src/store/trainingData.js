import {EMPTY_CACHE} from './cache';
import {selectQueuedSessions} from './selectors';

/** The server goes first, so that without a connection nothing is deleted at all. */
export async function deleteTrainingData({api, cache, outbox, store, sync, training}) {
  const me = await api.me.deleteTrainingData();
  training.workout.discard();
  training.correction.discard();
  selectQueuedSessions(store.getState()).forEach(item => outbox.discard(item.id));
  cache.dropSessions(store.getState().sessions.map(session => session.clientId));
  cache.put('earlier', EMPTY_CACHE.earlier);
  cache.put('awards', EMPTY_CACHE.awards);
  cache.put('me', me);
  await sync.now();
}
