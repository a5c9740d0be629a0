import {z} from 'zod';
import {sendJson} from '../../http/json.js';
import {pull} from './pull.js';

export async function syncRoutes(app) {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Everything the phone caches, or what changed since a cursor',
        querystring: z.object({since: z.string().default('')}),
      },
    },
    async ({actor, query}, reply) =>
      sendJson(reply, await pull(app, actor, query.since, Date.now())),
  );
}
