import {accountChangeSchema, accountSchema} from '../../../rules/schemas/accounts.js';
import {currentTime} from '../../database/columns.js';
import {ADMIN} from '../../http/access.js';
import {idParams} from '../../http/params.js';
import {
  changeAccount,
  eraseAccount,
  issueAccount,
  offerActivation,
  resetAccount,
} from './accounts.js';

const accountOf = ({actor, params}) => ({gymId: actor.gymId, id: params.id});

export async function accountRoutes(app) {
  app.post(
    '/accounts',
    {config: ADMIN, schema: {summary: 'Issue an account', body: accountSchema}},
    ({actor, body}) => app.write(trx => issueAccount(trx, actor.gymId, body, currentTime())),
  );

  app.post(
    '/accounts/:id/reset',
    {config: ADMIN, schema: {summary: 'Reset a password', params: idParams}},
    request => {
      // Admins who reset their own must stay signed in long enough to read the code.
      const reset = request.params.id === request.actor.id ? offerActivation : resetAccount;
      return app.write(trx => reset(trx, accountOf(request), currentTime()));
    },
  );

  app.patch(
    '/accounts/:id',
    {
      config: ADMIN,
      schema: {
        summary: 'Change a role, or deactivate',
        params: idParams,
        body: accountChangeSchema,
      },
    },
    request => app.write(trx => changeAccount(trx, accountOf(request), request.body)),
  );

  app.delete(
    '/accounts/:id',
    {config: ADMIN, schema: {summary: 'Erase an account and all its data', params: idParams}},
    request => app.write(trx => eraseAccount(trx, accountOf(request))),
  );
}
