import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after} from 'node:test';
import {buildApp} from '../../app.js';
import {currentTime} from '../../database/columns.js';
import {addStarterGym} from '../../database/seeders/starterGym.js';
import {issueAccount} from '../../features/accounts/accounts.js';
import {issueAccessToken} from '../../features/auth/signIns.js';
import {freshDatabase} from './database.js';

// Long enough for tests that move the clock.
const TOKEN_SECONDS = 10 * 365 * 24 * 60 * 60;

/**
 * Calls the API with a token. `get`, `post` and the like give the body and fail unless the status
 * is 200; `refused` gives `{status, code, message, ...}` and fails unless it is an error.
 */
export function clientOf(app, token) {
  const send = (method, url, payload, headers) =>
    app.inject({
      method,
      url,
      payload,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
    });

  const accepted = method => async (url, payload, headers) => {
    const response = await send(method, url, payload, headers);
    assert.equal(response.statusCode, 200, `${method} ${url}: ${response.body}`);
    return response.json();
  };

  async function refused(...request) {
    const response = await send(...request);
    assert.ok(response.statusCode >= 400, `${request[0]} ${request[1]} was accepted`);
    const {error, ...extra} = response.json();
    return {status: response.statusCode, ...error, ...extra};
  }

  const get = accepted('GET');
  return {
    send,
    refused,
    get,
    post: accepted('POST'),
    put: accepted('PUT'),
    patch: accepted('PATCH'),
    delete: accepted('DELETE'),
    sync: (since = '') => get(`/sync?since=${since}`),
  };
}

export const addPersonTo = (app, gymId, role, displayName = `Test ${role}`) =>
  app.write(async trx => {
    const now = currentTime();
    const email = `${randomUUID()}@test.example`;
    const user = await issueAccount(trx, gymId, {email, displayName, role}, now);
    const token = await issueAccessToken(trx, {userId: user.id, seconds: TOKEN_SECONDS}, now);
    return {...user, token, ...clientOf(app, token)};
  });

/** A gym with the starter catalogue, an admin and a coach. */
export async function addGym(app, details) {
  const gym = await app.write(trx =>
    addStarterGym(trx, {name: 'Iron Works', timeZone: 'Europe/Berlin', ...details}),
  );

  const addPerson = (role, displayName) => addPersonTo(app, gym.id, role, displayName);

  const admin = await addPerson('admin');
  const {exercises, machines} = await admin.sync();
  const idIn = list => name => list.find(entry => entry.name === name).id;
  return {
    ...gym,
    admin,
    coach: await addPerson('coach'),
    addPerson,
    addMember: name => addPerson('member', name),
    exerciseId: idIn(exercises),
    machineId: idIn(machines),
  };
}

/** The real app on a database of its own, until the test file ends. */
export async function startEmptyServer(settings) {
  const {config, drop} = await freshDatabase();
  const app = await buildApp({...config, ...settings});
  after(async () => {
    await app.close();
    await drop();
  });
  return {app, config};
}

export async function startServer(settings) {
  const {app, config} = await startEmptyServer(settings);
  return {app, config, gym: await addGym(app)};
}
