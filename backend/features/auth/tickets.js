import {timeAfter} from '../../database/columns.js';
import {digest, newSecret} from '../../secrets.js';

// A ticket carries a user's say-so through a URL, for one purpose and a few minutes.
const TICKET_MS = 10 * 60 * 1000;

export async function issueTicket(trx, {purpose, userId, detail}, now) {
  const ticket = newSecret();
  await trx
    .insertInto('tickets')
    .values({hash: digest(ticket), purpose, userId, detail, expiresAt: timeAfter(now, TICKET_MS)})
    .execute();
  return ticket;
}

const isValid = (ticket, purpose, now) => eb =>
  eb.and({hash: digest(ticket), purpose}).and('expiresAt', '>', now);

export const readTicket = (db, ticket, purpose, now) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where(isValid(ticket, purpose, now))
    .executeTakeFirst();

export const spendTicket = (trx, ticket, purpose, now) =>
  trx
    .deleteFrom('tickets')
    .where(isValid(ticket, purpose, now))
    .returningAll()
    .executeTakeFirst();
