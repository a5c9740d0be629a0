import {useEffect} from 'react';
import {AppState} from 'react-native';
import {onConnectionChange} from '../device/network';

/** Syncs while the app is in front, and at once when the signal returns. */
export function useSyncWhileOpen(sync) {
  useEffect(() => {
    sync.setPolling(true);
    const appState = AppState.addEventListener('change', state => {
      sync.setPolling(state !== 'background');
      // A workout finished just before the phone went into a pocket gets one more try.
      if (state === 'background') {
        sync.now();
      }
    });
    const stopListening = onConnectionChange(sync.soon);
    return () => {
      sync.setPolling(false);
      appState.remove();
      stopListening();
    };
  }, [sync]);
}
