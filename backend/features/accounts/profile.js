import {found} from '../../http/errors.js';
import {raised} from '../sync/revisions.js';

/** Changes a user's own row, and lets their phones know. → the row */
export async function updateUser(trx, {gymId, id}, changes) {
  const user = await trx
    .updateTable('users')
    .set(eb => ({...changes, ...raised(eb, 'profileRev')}))
    .where(eb => eb.and({gymId, id}))
    .returningAll()
    .executeTakeFirst();
  return found(user, 'member');
}
