// Writes the data of the licences screen from the installed runtime dependencies.
// With --check, it writes nothing and exits with status 1 if the committed file is out of date.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/features/settings/licenses.json');
const LICENSE_FILE_NAME = /^(licen[sc]e|notice)/i;

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that each paragraph wraps to the width of the screen. */
function unwrapParagraphs(text) {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/^\s*-{3,}\s*$/gm, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');
}

function getRepositoryUrl({ repository, homepage }) {
  const url = repository?.url ?? repository ?? homepage;
  // npm reads "owner/name" as a GitHub repository.
  if (!url.includes(':')) return `https://github.com/${url}`;
  return url.replace(/^git\+/, '').replace(/\.git$/, '');
}

/** A package that ships no licence file gets a pointer to its source instead. */
function readLicenseText(directory, manifest) {
  const fileNames = readdirSync(directory).filter((fileName) => LICENSE_FILE_NAME.test(fileName));
  if (fileNames.length === 0) {
    const repositoryUrl = getRepositoryUrl(manifest);
    return `Published under the ${manifest.license} licence. The full text is with its source: ${repositoryUrl}`;
  }
  return fileNames
    .sort()
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')))
    .join('\n\n');
}

function readPackageLicense(packageName) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', packageName);
  const manifest = readManifest(directory);
  if (!manifest.license) throw new Error(`Package ${packageName} has no "license" field`);
  return {
    packageName,
    license: manifest.license,
    isFont: packageName.startsWith('@expo-google-fonts/'),
    text: readLicenseText(directory, manifest),
  };
}

const packageNames = Object.keys(readManifest(ROOT_DIRECTORY).dependencies).sort();
const output = `${JSON.stringify(packageNames.map(readPackageLicense), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, output);
} else if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  console.error(`${OUTPUT_PATH} is out of date. Run "npm run licenses".`);
  process.exitCode = 1;
}
