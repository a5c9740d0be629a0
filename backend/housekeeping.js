import {currentTime} from './database/columns.js';
import {deleteUnusedPhotos} from './features/media/photos.js';

const EVERY_HOUR = 60 * 60 * 1000;

export async function tidyUp(trx, now) {
  for (const table of ['accessTokens', 'signIns', 'tickets', 'throttles']) {
    await trx.deleteFrom(table).where('expiresAt', '<', now).execute();
  }
  await deleteUnusedPhotos(trx, now);
}

/** Only frees space: whatever has expired is already refused where it is used. */
export function tidyUpHourly(app) {
  const timer = setInterval(() => {
    app
      .write(trx => tidyUp(trx, currentTime()))
      .catch(error => app.log.error({stack: error.stack}, 'tidying up failed'));
  }, EVERY_HOUR).unref();
  app.addHook('preClose', async () => clearInterval(timer));
}
