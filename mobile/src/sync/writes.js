// The kinds of write that wait in the outbox. For each:
//   lane     writes in one lane go in order, and a refused one holds up only its own lane
//   send     makes the call; it is safe to repeat
//   keep     puts the server's answer in the cache
//   excuses  refusals that need nobody's attention
//   opensLane  the writes behind it can't be sent without it, so they are discarded with it

export const sessionLane = clientId => `session/${clientId}`;

function keepSession(stored, {clientId}, cache) {
  if (stored.deleted) {
    cache.dropSessions([clientId]);
  } else {
    cache.putSession(stored);
  }
}

const onSession = {
  lane: ({clientId}) => sessionLane(clientId),
  keep: keepSession,
  goesFirst: true,
};
const keepRequest = (request, _, cache) => cache.putInList('changeRequests', request);
const onFault = {
  lane: ({clientId}) => `fault/${clientId}`,
  keep: (fault, _, cache) => cache.putInList('faults', fault),
};

export const WRITES = {
  session: {
    ...onSession,
    send: (session, api, now) =>
      api.sessions.save({...session, sentAt: new Date(now).toISOString()}),
    // After a restore, another phone may already have re-sent a later revision.
    excuses: (refusal, {resent, revision}) => resent && refusal.current?.revision > revision,
  },
  sessionDeletion: {...onSession, send: ({clientId}, api) => api.sessions.remove(clientId)},
  request: {
    lane: ({clientId}) => `request/${clientId}`,
    send: (request, api) => api.requests.create(request),
    keep: keepRequest,
    opensLane: true,
  },
  message: {
    lane: ({requestClientId}) => `request/${requestClientId}`,
    send: ({requestClientId, ...message}, api) => api.requests.addMessage(requestClientId, message),
    keep: keepRequest,
  },
  readMark: {
    lane: ({requestClientId}) => `read/${requestClientId}`,
    send: ({requestClientId, count}, api) => api.requests.markRead(requestClientId, count),
    keep: keepRequest,
    excuses: () => true,
  },
  fault: {...onFault, send: (fault, api) => api.faults.report(fault)},
  meToo: {...onFault, send: ({faultId, ...report}, api) => api.faults.meToo(faultId, report)},
  note: {
    lane: ({exerciseId}) => `note/${exerciseId}`,
    send: ({exerciseId, note}, api) => api.me.saveNote(exerciseId, note),
    keep: (_, note, cache) => cache.putInList('notes', note, 'exerciseId'),
  },
  profile: {
    lane: () => 'profile',
    send: (changes, api) => api.me.change(changes),
    keep: (me, _, cache) => cache.put('me', me),
  },
};
