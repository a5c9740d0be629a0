import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

const invocation = ({dataDir, databaseUrl = ''}, words) => [
  process.execPath,
  [CLI, ...words, '--data', dataDir],
  {env: {...process.env, DATABASE_URL: databaseUrl}},
];

/** → `{exitCode, stdout, stderr}` */
export const runCommand = (config, ...words) =>
  new Promise(resolve => {
    execFile(...invocation(config, words), (error, stdout, stderr) =>
      resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });

/** Runs `serve` or `demo` on a free port. `stop()` gives `{exitCode, log}`. */
export async function startProcess(config, ...words) {
  const child = spawn(...invocation(config, [...words, '--port', '0']));
  let log = '';
  child.stderr.on('data', chunk => (log += chunk));
  const closed = once(child, 'close');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), closed]);
  const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(greeting) ?? [];
  if (!address) {
    throw new Error(`The server did not start: ${log}`);
  }
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await closed;
    return {exitCode, log};
  }
  return {address, stop};
}
