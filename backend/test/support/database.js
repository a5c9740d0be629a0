import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

async function onServer(statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Removed when the test file's process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'gym-training-'));
  process.on('exit', () => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** An empty database: on the PostgreSQL server at TEST_DATABASE_URL if that is set, else SQLite. */
export async function freshDatabase() {
  const dataDir = scratchFolder();
  if (!serverUrl) {
    return {config: {dataDir}, drop() {}};
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const databaseUrl = Object.assign(new URL(serverUrl), {pathname: name}).href;
  return {
    config: {dataDir, databaseUrl},
    drop: () => onServer(`drop database ${name} with (force)`),
  };
}
