import assert from 'node:assert/strict';
import {buildApp} from '../../backend/app.js';
import {workout} from '../../backend/test/support/bodies.js';
import {startProcess} from '../../backend/test/support/cli.js';
import {freshDatabase, scratchFolder} from '../../backend/test/support/database.js';
import {addGym, clientOf} from '../../backend/test/support/server.js';

assert.ok(process.env.TEST_DATABASE_URL, 'Run these with npm run test:operations.');

/** For each kind, a way to an empty database that lasts as long as the test. */
export const DATABASES = {
  SQLite: async () => ({dataDir: scratchFolder()}),
  async PostgreSQL(t) {
    const {config, drop} = await freshDatabase();
    t.after(drop);
    return config;
  },
};

export const times = (count, make) => Array.from({length: count}, (_, index) => make(index));

/** Fills the database and closes it again. `as(person, server)` calls a server in their name. */
export async function seedGym(config, memberCount) {
  const app = await buildApp(config);
  const gym = await addGym(app);
  const members = await Promise.all(times(memberCount, () => gym.addMember()));
  await app.close();
  const bench = gym.exerciseId('Bench press');
  const newWorkout = (weightKg = 60) => workout(times(12, () => [bench, weightKg, 5]));
  return {...gym, members, bench, newWorkout};
}

export const as = (person, server) => clientOf(server, person.token);

export async function serve(t, config) {
  const server = await startProcess(config, 'serve');
  t.after(() => server.stop('SIGKILL'));
  return server;
}

export const sortedClientIds = entries => entries.map(entry => entry.clientId).sort();

export async function until(isTrue) {
  while (!(await isTrue())) {
    await new Promise(resolve => setTimeout(resolve, 5));
  }
}
