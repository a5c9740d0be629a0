import {useCallback} from 'react';
import {useAccount, useAccountState} from '../store/AccountContext';

/** Like useState, but kept across screens and restarts. It is null when unset; null removes it. */
export function useDraft(key) {
  const {drafts} = useAccount();
  const draft = useAccountState(state => state.drafts[key] ?? null);
  return [draft, useCallback(value => drafts.put(key, value), [drafts, key])];
}
