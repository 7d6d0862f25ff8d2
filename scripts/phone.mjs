// Starts the server for the local network, and Expo's dev server beside it. When either ends, so does the other.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

const server = spawn(process.execPath, [resolve('../server/gantry.js')], {
  env: { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, [resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
});

const stop = () => [server, expo].forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stop();
  });
}
