// Fails if a phone bundle contains development or test code. Run `npm run build` first.
// Usage: node scripts/check-bundles.mjs [outputDirectory]
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const ENTRY_SOURCE = '/index.tsx';
const UNSHIPPED_SOURCE =
  /^\/(dev|test|e2e|benchmarks)\/|^\/(src|app)\/.*\.test\.|\/node_modules\/(sql\.js|idb-keyval|react-native-web)\//;

const outputDirectory = process.argv[2] ?? 'dist';

/** The paths of a platform's modules, relative to the project root and with a leading slash. */
function readSourcePaths(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))))
    .flatMap((indexMap) => indexMap.sections)
    .flatMap((section) => section.map.sources);
}

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  // If the form of the paths changed, the pattern would match nothing and the check would pass.
  if (!sourcePaths.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }

  const unshippedPaths = sourcePaths.filter((sourcePath) => UNSHIPPED_SOURCE.test(sourcePath));
  if (unshippedPaths.length > 0) {
    console.error(`The ${platform} bundle contains:\n${unshippedPaths.join('\n')}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${sourcePaths.length} modules, no development or test code`);
  }
}
