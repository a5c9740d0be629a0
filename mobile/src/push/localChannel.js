import {isStaff} from '../../../rules/vocabulary.js';
import {selectActivePlan, selectMachines} from '../store/selectors';

// A PushChannel has `register()`, which resolves to a token or null, and `onMessage(handler)`,
// which returns its own undoing. A message is `{topic, id, text}`.

const sameIn = (list, {id}) => list.find(each => each.id === id);

const withMoreUnread = (list, before) =>
  list.filter(each => each.unread > (sameIn(before, each)?.unread ?? 0));

const replies = (state, before) =>
  withMoreUnread(state.changeRequests, before.changeRequests).map(({clientId, messages}) => ({
    topic: 'reply',
    id: clientId,
    text: `${messages[messages.length - 1].authorName ?? 'Your coach'} replied to your request`,
  }));

function planChanges(state, before) {
  const change = selectActivePlan(state)?.lastChange;
  if (
    !change ||
    change.byId === state.me.id ||
    change.at === selectActivePlan(before)?.lastChange?.at
  ) {
    return [];
  }
  const text = change.assigned
    ? `You have a new plan: ${change.planName}`
    : 'Your plan has changed';
  return [{topic: 'plan', id: change.planId, text}];
}

const requests = (state, before) =>
  withMoreUnread(state.inbox, before.inbox).map(request => ({
    topic: 'request',
    id: request.id,
    text: sameIn(before.inbox, request) ? 'New message in a request' : 'A request is waiting',
  }));

function faults(state, before) {
  const isNews = fault => {
    const known = sameIn(before.faults, fault);
    // A "+1" that makes a fault blocking is news; staff making it so is not.
    return known
      ? fault.blocking && !known.blocking && fault.reportCount > known.reportCount
      : !fault.reportedByMe;
  };
  return (isStaff(state.me.role) ? state.faults.filter(isNews) : []).map(fault => ({
    topic: 'fault',
    id: fault.id,
    text: `Fault reported: ${selectMachines(state).get(fault.machineId)?.name}, ${fault.category}`,
  }));
}

const SOURCES = {plans: planChanges, changeRequests: replies, inbox: requests, faults};

/** The shipped channel: no vendor and no token. Its messages come from what a pull brings. */
export const createLocalChannel = store => ({
  register: async () => null,
  onMessage: handler =>
    store.subscribe((state, before) => {
      // The first pull brings everything, and none of it is news.
      const changed = Object.keys(SOURCES).filter(
        name => before.cursor && state[name] !== before[name],
      );
      changed.flatMap(name => SOURCES[name](state, before)).forEach(message => handler(message));
    }),
});
