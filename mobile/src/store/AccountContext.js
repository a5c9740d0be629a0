import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const AccountContext = createContext(null);

/** The signed-in person's `{api, outbox, sync, training, drafts, lock, store}`. */
export const useAccount = () => useContext(AccountContext);

/** Reads from their store. A selector must return a stable value: see selectors.js. */
export const useAccountState = selector => useStore(useAccount().store, selector);
