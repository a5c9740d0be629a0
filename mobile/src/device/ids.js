import {v7} from 'uuid';

/** Time-ordered, which keeps the backend's indexes compact. */
export const newId = () => v7();
