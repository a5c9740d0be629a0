import {planSchema, templateSchema} from '../../../rules/schemas/plans.js';
import {currentTime} from '../../database/columns.js';
import {STAFF} from '../../http/access.js';
import {idParams} from '../../http/params.js';
import {catalogueOf, requireExercises} from '../catalogue/catalogue.js';
import {exerciseIdsOfDays} from './days.js';
import {planRowFor, planView} from './queries.js';
import {addTemplate, deleteTemplate, templatesOf} from './templates.js';
import {deleteDraft, savePlan} from './writes.js';

export async function planRoutes(app) {
  app.put(
    '/plans/:id',
    {schema: {summary: 'Save a plan, and perhaps activate it', params: idParams, body: planSchema}},
    async ({actor, params, body}) => {
      const input = {...body, id: params.id};
      return (await app.write(trx => savePlan(trx, actor, input, currentTime()))).plan;
    },
  );

  app.get('/plans/:id', {schema: {summary: 'A plan', params: idParams}}, async ({actor, params}) =>
    planView(await planRowFor(app.db, actor, params.id)),
  );

  app.delete(
    '/plans/:id',
    {schema: {summary: 'Delete a draft', params: idParams}},
    ({actor, params}) => app.write(trx => deleteDraft(trx, actor, params.id)),
  );

  app.get(
    '/plan-templates',
    {config: STAFF, schema: {summary: "The gym's templates"}},
    async ({actor}) => ({
      items: await templatesOf(app.db, actor.gymId),
    }),
  );

  app.post(
    '/plan-templates',
    {config: STAFF, schema: {summary: 'Save a plan as a template', body: templateSchema}},
    async ({actor, body}) => {
      requireExercises(await catalogueOf(app.db, actor), exerciseIdsOfDays(body.days));
      return app.write(trx => addTemplate(trx, actor.gymId, body));
    },
  );

  app.delete(
    '/plan-templates/:id',
    {config: STAFF, schema: {summary: 'Delete a template', params: idParams}},
    ({actor, params}) => app.write(trx => deleteTemplate(trx, actor.gymId, params.id)),
  );
}
