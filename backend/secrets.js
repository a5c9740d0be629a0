import {hash, randomBytes} from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** SHA-256. Secrets are stored only in this form, and it is PKCE's S256. */
export const digest = text => hash('sha256', text, 'base64url');

/** Tells whether a write is one that has arrived before. */
export const fingerprint = value => digest(JSON.stringify(value)).slice(0, 22);
