import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import pg from 'pg';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

const DELETE_REDIS_KEYS = `
from redis import Redis
from dev.settings import DevSettings
settings = DevSettings()
client = Redis.from_url(settings.redis_url)
for key in client.scan_iter(f"*{settings.redis_key_prefix}*"):
    client.delete(key)
`;

/** Holds all the ports at once, so that they differ. */
async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  servers.forEach(server => server.close());
  return ports;
}

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function waitUntilServing(url) {
  await expect(() => fetch(url)).toPass({ timeout: 60000, intervals: [200] });
}

async function stopProcess(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  process.kill(-child.pid, 'SIGKILL');
  await once(child, 'exit');
}

async function dropDatabase(databaseName) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  await client.end();
}

/**
 * Runs the API, a Celery worker, SMTP and the app's browser build, on their own
 * ports, database and Redis keys. E2E_APP_URL names a running app instead.
 */
export default async function startBackend() {
  const name = `meguri_test_${randomBytes(4).toString('hex')}`;
  const [apiPort, appPort, mailPort] = await findFreePorts(3);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const appUrl = process.env.E2E_APP_URL ?? `http://127.0.0.1:${appPort}`;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(name),
      REDIS_KEY_PREFIX: name,
      MAIL_PORT: mailPort,
      UPLOAD_DIRECTORY: mkdtempSync(path.join(tmpdir(), name)),
    },
  };
  const python = execFileSync(
    'poetry',
    ['env', 'info', '--executable'],
    options,
  )
    .toString()
    .trim();
  const runPython = (...args) => execFileSync(python, args, options);

  function startModule(...args) {
    const child = spawn(python, ['-m', ...args], {
      ...options,
      detached: true,
      stdio: process.env.E2E_SERVER_LOGS ? 'inherit' : 'ignore',
    });
    // An interrupted run skips `stop`.
    const stopChild = () => stopProcess(child);
    process.once('exit', stopChild);
    child.once('exit', () => process.off('exit', stopChild));
    return child;
  }

  let api;
  async function startApi() {
    api = startModule(
      'gunicorn',
      `--bind=127.0.0.1:${apiPort}`,
      'dev.wsgi:app',
    );
    await waitUntilServing(`${apiUrl}/health`);
  }

  runPython('-m', 'dev.prepare_database', '--empty');
  const companions = [
    startModule('dev.smtp_server'),
    startModule('celery', '--app=dev.worker', 'worker', '--pool=solo'),
    startModule(
      'http.server',
      '--bind=127.0.0.1',
      `--directory=${PREVIEW_DIRECTORY}`,
      appPort,
    ),
  ];
  await startApi();
  await waitUntilServing(appUrl);
  const database = new pg.Pool({ connectionString: getDatabaseUrl(name) });

  return {
    apiUrl,
    appUrl,
    database,
    startApi,
    stopApi: () => stopProcess(api),
    /** Has the worker run a periodic task, such as `chat.tasks.some_task`. */
    enqueueTask: taskName =>
      runPython(
        '-m',
        'celery',
        '--app=dev.worker',
        'call',
        `meguri.${taskName}`,
      ),
    async stop() {
      await Promise.all([api, ...companions].map(stopProcess));
      await database.end();
      await dropDatabase(name);
      runPython('-c', DELETE_REDIS_KEYS);
      rmSync(options.env.UPLOAD_DIRECTORY, { recursive: true });
    },
  };
}
