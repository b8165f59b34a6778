/** `npm run dev`: prepares the database, then runs the server's parts and Expo. */
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import concurrently from 'concurrently';

const SERVER_COMMANDS = {
  api: 'gunicorn --bind 0.0.0.0:5050 --reload dev.wsgi:app',
  worker: 'celery -A dev.worker worker --concurrency 2 --loglevel warning',
  beat: 'celery -A dev.worker beat --loglevel warning',
  mail: 'python -u -m dev.smtp_server',
};

function runPython(args, stdio) {
  return spawnSync('poetry', ['run', 'python', ...args], {
    cwd: 'server',
    stdio,
  });
}

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

const packageCheck = runPython(['-c', 'import aiosmtpd, apiflask'], 'ignore');
if (packageCheck.error) {
  exitWithMessage('Poetry is not installed. Run: pipx install poetry');
}
if (packageCheck.status !== 0) {
  exitWithMessage(
    "The server's packages are missing. Run: poetry -C server install",
  );
}
if (runPython(['-m', 'dev.prepare_database'], 'inherit').status !== 0) {
  process.exit(1);
}

const server = concurrently(
  Object.entries(SERVER_COMMANDS).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
  })),
  { cwd: 'server', prefixColors: 'auto', killOthersOn: ['failure', 'success'] },
);
// Expo keeps the terminal, which it needs for its QR code and key commands.
// NativeWind gives a phone its styles only if `cwd` is the Expo project root.
const expo = spawn('expo', ['start'], {
  cwd: 'dev',
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_METRO_LAZY: '1' },
});

const serverExit = server.result.catch(() => {});
await Promise.race([serverExit, once(expo, 'exit')]);
expo.kill();
server.commands.forEach(command => command.kill());
await serverExit;
