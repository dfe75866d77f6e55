import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI. `env` is added to this process's environment. */
export function spawnExpo(args, { stdio = 'inherit', env = {} } = {}) {
  return spawn(process.execPath, [expoCliPath, ...args], {
    stdio,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });
}
