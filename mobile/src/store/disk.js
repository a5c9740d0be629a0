// One person's JSON documents on the phone. Each write stands alone, so callers order their writes
// such that a kill between any two loses nothing.

/** Raise this with a migration here, and keep the sample of each released format opening. */
const FORMAT = 1;

export class StorageFull extends Error {
  constructor(cause) {
    super("Not saved: this phone's storage is full. Free some space and try again.", {cause});
  }
}

export function openDisk(durableStore) {
  const damagedKeys = [];
  let backlog = [];

  function store(key, value) {
    try {
      if (value === null) {
        durableStore.remove(key);
      } else {
        durableStore.set(key, JSON.stringify(value));
      }
    } catch (error) {
      throw new StorageFull(error);
    }
  }

  /** For what a person did: it is on disk when this returns, or this throws. */
  function write(key, value) {
    store(key, value);
    backlog = backlog.filter(waiting => waiting.key !== key);
  }

  function catchUp() {
    try {
      for (; backlog.length > 0; backlog.shift()) {
        store(backlog[0].key, backlog[0].value);
      }
    } catch {
      // Still no room.
    }
  }

  /** For what the server can tell again. On a full disk these wait for room, in their order. */
  function writeWhenPossible(key, value) {
    backlog.push({key, value});
    catchUp();
  }

  function setAside(key, text) {
    damagedKeys.push(key);
    try {
      write(`damaged/${key}`, text);
      write(key, null);
    } catch {
      // With no room for a copy it stays where it is, and the app still opens.
    }
  }

  function read(key) {
    const text = durableStore.getString(key);
    try {
      return text === undefined ? null : JSON.parse(text);
    } catch {
      setAside(key, text);
      return null;
    }
  }

  const keysUnder = folder => durableStore.getAllKeys().filter(key => key.startsWith(`${folder}/`));

  const format = read('format');
  if (format > FORMAT) {
    throw new Error(
      'Your data was saved by a newer version of this app. Update the app to open it.',
    );
  }
  if (format === null) {
    writeWhenPossible('format', FORMAT);
  }

  return {
    read,
    write,
    writeWhenPossible,
    catchUp,
    damagedKeys,
    readAll: folder => keysUnder(folder).map(read).filter(Boolean),
    removeAll(folder) {
      backlog = backlog.filter(({key}) => !key.startsWith(`${folder}/`));
      keysUnder(folder).forEach(key => write(key, null));
    },
  };
}
