import {randomBytes} from 'node:crypto';

export const newEpoch = () => randomBytes(4).toString('hex');

/** Tells every phone that the database has gone back in time, and keeps them signed in. */
export async function markRestored(trx) {
  await trx.updateTable('gyms').set({epoch: newEpoch()}).execute();
  // Phones hold refresh tokens newer than the backup. Each sign-in takes the next one it is shown.
  await trx.updateTable('signIns').set({lastUsedHash: null, successorHashes: null}).execute();
}
