import {useDeferredValue} from 'react';

/** For what starts below the fold: it is drawn once the rest of the screen has been shown. */
export const Later = ({unless = false, children}) => useDeferredValue(true, unless) && children;
