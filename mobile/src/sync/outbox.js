// The queue of unsent writes: `{id, position, kind, lane, payload, queuedAt, failure}`, each stored
// on its own. An item leaves only when the server has it or the member discards it.
import {newId} from '../device/ids';
import {WRITES} from './writes';

export function createOutbox({store, disk, onReady}) {
  const items = () => store.getState().outbox;
  const inOrder = list => list.sort((a, b) => a.position - b.position);
  const without = id => items().filter(item => item.id !== id);

  store.setState({outbox: inOrder(disk.readAll('outbox'))});

  function put(item) {
    disk.write(`outbox/${item.id}`, item);
    store.setState({outbox: inOrder([...without(item.id), item])});
  }

  function change(id, changes) {
    const item = items().find(each => each.id === id);
    if (item) {
      put({...item, ...changes});
    }
  }

  function remove(id) {
    disk.write(`outbox/${id}`, null);
    store.setState({outbox: without(id)});
  }

  const inLane = lane => items().filter(item => item.lane === lane);

  return {
    inLane,
    remove,

    /** A `payload.photo` is uploaded first, and sent as `photoKey`. */
    add(kind, payload) {
      put({
        id: newId(),
        // Counted, not timed: the phone's clock may be set back.
        position: (items()[items().length - 1]?.position ?? 0) + 1,
        kind,
        lane: WRITES[kind].lane(payload),
        payload,
        queuedAt: new Date().toISOString(),
        failure: null,
      });
      onReady();
    },

    /** Sends a refused item again, with an edited payload if one is given. */
    retry(id, payload) {
      change(id, {failure: null, ...(payload && {payload})});
      onReady();
    },

    discard(id) {
      const item = items().find(each => each.id === id);
      if (WRITES[item?.kind]?.opensLane) {
        inLane(item.lane)
          .slice(1)
          .forEach(follower => remove(follower.id));
      }
      remove(id);
      onReady();
    },

    fail: (id, {code, message, current}) => change(id, {failure: {code, message, current}}),

    /** The first item of each lane unless it was refused, workouts first. */
    sendable() {
      const lanes = new Map([...items()].reverse().map(item => [item.lane, item]));
      const heads = inOrder([...lanes.values()].filter(item => !item.failure));
      const goesFirst = item => WRITES[item.kind].goesFirst;
      return [...heads.filter(goesFirst), ...heads.filter(item => !goesFirst(item))];
    },
  };
}
