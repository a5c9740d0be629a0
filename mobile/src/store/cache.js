// The phone's copy of what the server holds. The cursor is written last, so after a kill the next
// pull simply repeats the one that was cut short.

const EMPTY_SECTIONS = {
  gym: null,
  limits: null,
  plans: [],
  earlier: {before: null, records: [], sessions: []},
  changeRequests: [],
  faults: [],
  awards: [],
  notes: [],
  inbox: [],
};
const SECTIONS = ['me', ...Object.keys(EMPTY_SECTIONS)];
const CATALOGUE = ['machines', 'exercises'];

export const EMPTY_CACHE = {
  ...EMPTY_SECTIONS,
  machines: [],
  exercises: [],
  sessions: [],
  deletedSessions: [],
  cursor: null,
};

const isCacheKey = key => /^(cache|session)\//.test(key);

export function createCache({store, disk, settingsStore}) {
  const catalogueKey = name => `catalogue/${store.getState().me.id}/${name}`;

  const readCatalogue = name =>
    settingsStore
      .getItem(catalogueKey(name))
      .then(JSON.parse)
      .catch(() => null);

  function put(name, value) {
    disk.write(`cache/${name}`, value);
    store.setState({[name]: value});
  }

  function putSessions(changed, removedIds) {
    changed.forEach(session => disk.write(`session/${session.clientId}`, session));
    removedIds.forEach(clientId => disk.write(`session/${clientId}`, null));
    const gone = new Set([...removedIds, ...changed.map(session => session.clientId)]);
    if (gone.size > 0) {
      store.setState(({sessions}) => ({
        sessions: [...sessions.filter(session => !gone.has(session.clientId)), ...changed],
      }));
    }
  }

  /** Deletions are remembered, so that they can be repeated to a server restored from a backup. */
  function dropSessions(clientIds) {
    if (clientIds.length > 0) {
      put('deletedSessions', [...new Set([...store.getState().deletedSessions, ...clientIds])]);
      putSessions([], clientIds);
    }
  }

  return {
    put,
    dropSessions,
    putSession: session => putSessions([session], []),

    /** Adds an object to a list section, or replaces the one with its key. */
    putInList(name, object, key = 'id') {
      put(name, [object, ...store.getState()[name].filter(each => each[key] !== object[key])]);
    },

    async load() {
      const catalogue = await Promise.all(CATALOGUE.map(readCatalogue));
      const stored = [
        ...CATALOGUE.map((name, index) => [name, catalogue[index]]),
        ...[...SECTIONS, 'deletedSessions', 'cursor'].map(name => [
          name,
          disk.read(`cache/${name}`),
        ]),
        ['sessions', disk.readAll('session')],
      ];
      const isWhole = catalogue.every(Boolean) && !disk.damagedKeys.some(isCacheKey);
      if (!isWhole) {
        disk.write('cache/cursor', null);
      }
      store.setState({
        ...Object.fromEntries(stored.filter(([, value]) => value !== null)),
        ...(!isWhole && {cursor: null}),
      });
    },

    /** Takes in a reply of GET /sync. */
    async absorb(reply) {
      const holds = name => reply.replaced.includes(name);
      for (const name of CATALOGUE.filter(holds)) {
        await settingsStore.setItem(catalogueKey(name), JSON.stringify(reply[name]));
        store.setState({[name]: reply[name]});
      }
      const sent = new Set(reply.sessions.map(session => session.clientId));
      const outdated = holds('sessions')
        ? store.getState().sessions.filter(session => !sent.has(session.clientId))
        : [];
      putSessions(
        reply.sessions,
        outdated.map(session => session.clientId),
      );
      dropSessions(reply.deletedSessions);
      SECTIONS.filter(holds).forEach(name => put(name, reply[name]));
      if (reply.cursor !== store.getState().cursor) {
        put('cursor', reply.cursor);
      }
    },

    async erase() {
      disk.write('cache/cursor', null);
      disk.removeAll('cache');
      disk.removeAll('session');
      await Promise.all(CATALOGUE.map(name => settingsStore.removeItem(catalogueKey(name))));
    },
  };
}
