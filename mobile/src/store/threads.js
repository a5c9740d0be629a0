// A member's own threads: the server's copies, with what is still queued laid over them.
// A queued message carries its outbox item as `queued`.
import {createSelector} from 'reselect';
import {queuedOf} from './selectors';

const threadIdOf = ({payload}) => payload.requestClientId ?? payload.clientId;

const unsentRequest = ({payload, queuedAt}) => ({
  ...payload,
  status: 'open',
  unread: 0,
  updatedAt: queuedAt,
  messages: [],
});

const unsentMessage = queued => ({
  clientId: queued.payload.clientId,
  message: queued.payload.message,
  createdAt: queued.queuedAt,
  fromStaff: false,
  queued,
});

const onceEach = list =>
  list.filter((entry, index) => list.findIndex(each => each.clientId === entry.clientId) === index);

function withQueued(request, queued) {
  const own = queued.filter(item => threadIdOf(item) === request.clientId);
  const isRead = own.some(
    ({kind, payload}) => kind === 'readMark' && payload.count >= request.messages.length,
  );
  const unsent = own.filter(item => item.kind !== 'readMark').map(unsentMessage);
  return {
    ...request,
    unread: isRead ? 0 : request.unread,
    messages: onceEach([...request.messages, ...unsent]),
    // The one that holds up the rest.
    queued: unsent[0]?.queued,
  };
}

export const lastMessageOf = ({messages}) => messages[messages.length - 1];

const activityOf = thread => Date.parse(lastMessageOf(thread).createdAt);

/** The latest activity first. */
export const selectThreads = createSelector(
  [state => state.changeRequests, queuedOf('request', 'message', 'readMark')],
  (requests, queued) =>
    onceEach([...requests, ...queued.filter(item => item.kind === 'request').map(unsentRequest)])
      .map(request => withQueued(request, queued))
      .sort((a, b) => activityOf(b) - activityOf(a)),
);

export const selectUnreadCount = state =>
  selectThreads(state).filter(thread => thread.unread > 0).length;
