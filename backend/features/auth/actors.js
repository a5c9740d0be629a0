import {currentTime} from '../../database/columns.js';
import {prepared} from '../../database/prepared.js';
import {digest} from '../../secrets.js';
import {GYM_REVISIONS, USER_REVISIONS} from '../sync/revisions.js';

// An actor is the user who makes a request, with their gym's settings and all the sync counters.
const actors = db =>
  db
    .selectFrom('users')
    .innerJoin('gyms', 'gyms.id', 'users.gymId')
    .select([
      'users.id',
      'gymId',
      'role',
      'displayName',
      'email',
      'goal',
      'units',
      'active',
      'wipes',
    ])
    .select(['buildLimits', 'awardsCheckedRev', ...USER_REVISIONS])
    .select(['gyms.name as gymName', 'timeZone', 'region', 'trophiesEnabled', 'selfBuildEnabled'])
    .select(['epoch', ...GYM_REVISIONS])
    .where('active', '=', true);

const actorsByToken = prepared((db, {hash, now}) =>
  actors(db)
    .innerJoin('accessTokens', 'accessTokens.userId', 'users.id')
    .where('accessTokens.hash', '=', hash)
    .where('accessTokens.expiresAt', '>', now),
);

export const actorForToken = async (db, token) =>
  (await actorsByToken(db, {hash: digest(token), now: currentTime()}))[0];

export const actorById = (db, id) => actors(db).where('users.id', '=', id).executeTakeFirst();
