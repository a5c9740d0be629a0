import {afterPrompt, newLock} from '../../../rules/lock.js';

/** One person's biometric lock on this phone. Its failures are counted across restarts. */
export function createLock({store, disk}) {
  const stored = disk.read('lock');
  // A damaged setting must not open the app.
  const fallback = disk.damagedKeys.includes('lock')
    ? afterPrompt(newLock(true), 'unavailable')
    : newLock(false);
  store.setState({lock: stored ?? fallback});

  return {
    /** `rule(lock)` returns the changed lock. */
    change(rule) {
      const lock = rule(store.getState().lock);
      // A full disk must neither keep the member out nor stop the count.
      store.setState({lock});
      disk.write('lock', lock);
    },
  };
}
