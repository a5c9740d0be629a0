import {isStaff} from '../../rules/vocabulary.js';
import {actorForToken} from '../features/auth/actors.js';
import {forbidden, Refusal} from './errors.js';

// An API route needs a signed-in user unless its `config` is one of these.
export const PUBLIC = {access: 'public'};
export const STAFF = {access: 'staff'};
export const ADMIN = {access: 'admin'};

/** Sets `request.actor`: the user behind the bearer token, as the database has them right now. */
export function guardRoutes(app) {
  app.decorateRequest('actor', null);
  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (access === 'public') {
      return;
    }
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    const actor = token && (await actorForToken(app.db, token));
    if (!actor) {
      throw new Refusal(401, 'unauthorized', 'Sign in to continue.');
    }
    if (access === 'staff' && !isStaff(actor.role)) {
      throw forbidden("Only the gym's staff can do this.");
    }
    if (access === 'admin' && actor.role !== 'admin') {
      throw forbidden("Only the gym's admin can do this.");
    }
    request.actor = actor;
  });
}

/** For a scope whose routes a library declares. */
export function makeRoutesPublic(scope) {
  scope.addHook('onRoute', route => {
    route.config = {...route.config, ...PUBLIC};
  });
}
