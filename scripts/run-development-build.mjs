// Usage: node scripts/run-development-build.mjs <android|ios> [arguments of `expo run`]
import { once } from 'node:events';

import { spawnExpo } from './expo-cli.mjs';

const [platform, ...runArguments] = process.argv.slice(2);

// app.config.js keeps the INTERNET permission for this variant, so that the app can reach Metro.
const env = { APP_VARIANT: 'development' };
const [exitCode] = await once(spawnExpo([`run:${platform}`, ...runArguments], { env }), 'exit');
process.exitCode = exitCode ?? 1;
