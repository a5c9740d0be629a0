import {sql} from 'kysely';
import {PUBLIC} from '../../http/access.js';

export async function healthRoutes(app) {
  app.get(
    '/health',
    {config: PUBLIC, schema: {summary: 'Whether the server and its database answer'}},
    async () => {
      await sql`select 1`.execute(app.db);
      return {status: 'ok'};
    },
  );

  app.head('/ping', {config: PUBLIC, schema: {summary: 'Reachability'}}, (_request, reply) =>
    reply.code(204).send(),
  );
}
