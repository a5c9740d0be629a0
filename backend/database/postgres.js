import {Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import {statementNames} from './prepared.js';

/** Lets the server keep the plan of each prepared query. */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    const name = statementNames.get(text);
    return super.query(name ? {name, text} : text, values, callback);
  }
}

// A lost connection fails the query that uses it, and the pool replaces it. Unheard, the same
// event would end the process.
const ignore = () => {};

export function connectPostgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
  });
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  const db = new Kysely({dialect: new PostgresDialect({pool})});
  return {db, write: work => db.transaction().execute(work)};
}
