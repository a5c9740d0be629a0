// Tries are counted by account, not by address, since a whole gym shares one. An email that has
// no account is counted in the same way.
import {timeAfter} from '../../database/columns.js';
import {Refusal} from '../../http/errors.js';
import {digest} from '../../secrets.js';

const MAX_ATTEMPTS = 10;
const WINDOW_MINUTES = 15;

const hashOf = (purpose, {gymId, email}) => digest(`${purpose} ${gymId} ${email}`);

/** Counts before the secret is checked, so tries sent all at once count too. */
export async function countAttempt({write}, purpose, account, now) {
  const hash = hashOf(purpose, account);
  const {attempts} = await write(async trx => {
    await trx
      .deleteFrom('throttles')
      .where('hash', '=', hash)
      .where('expiresAt', '<=', now)
      .execute();
    return trx
      .insertInto('throttles')
      .values({hash, attempts: 1, expiresAt: timeAfter(now, WINDOW_MINUTES * 60_000)})
      .onConflict(conflict =>
        conflict.column('hash').doUpdateSet(eb => ({attempts: eb('throttles.attempts', '+', 1)})),
      )
      .returning('attempts')
      .executeTakeFirst();
  });
  if (attempts > MAX_ATTEMPTS) {
    throw new Refusal(
      429,
      'throttled',
      `Too many tries. Wait ${WINDOW_MINUTES} minutes, then try again.`,
    );
  }
}

export const forgetAttempts = (trx, account) =>
  trx
    .deleteFrom('throttles')
    .where('hash', 'in', [hashOf('password', account), hashOf('activation', account)])
    .execute();
