import { spawn } from 'node:child_process';

// Expo keeps the terminal for its QR code and keys. Arguments, such as --port, go to Expo.
const app = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: 'dev',
    stdio: 'inherit',
  },
);

// The backend names what it lacks and exits; the app does not need it and keeps running.
const backend = spawn('poetry', ['-C', 'backend', 'run', 'python', '-m', 'dev'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
backend.on('error', (error) => {
  console.error(`The backup server did not start: install Poetry 2 (${error.message}).`);
});

// Expo reads Ctrl-C as a key, so the backend receives no signal from the terminal.
app.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  backend.kill('SIGTERM');
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => app.kill(signal));
}
