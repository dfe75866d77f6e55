// Generates the native projects in a temporary directory and reads them. No native SDK is needed.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { AndroidConfig, XML } = require('expo/config-plugins');

const PROJECT_ROOT = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins'];
const INTERNET = 'android.permission.INTERNET';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'inkfold-prebuild-'));
const getOutputPath = (relativePath) => path.join(outputDirectory, relativePath);
const readOutputFile = (relativePath) => fs.readFileSync(getOutputPath(relativePath), 'utf8');

function runExpo(args, appVariant) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: outputDirectory,
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function listPermissionNames(manifest) {
  return (manifest.manifest['uses-permission'] ?? []).map(({ $ }) => $['android:name']);
}

function listRemovedPermissionNames(manifest) {
  return manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
}

/** Gradle merges the manifests of the libraries into the app's at build time. */
function readLibraryManifests() {
  const manifestPaths = Object.keys(require('../package.json').dependencies)
    .map((name) => path.join(PROJECT_ROOT, 'node_modules', name))
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), getOutputPath(name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), getOutputPath('node_modules'));
  runExpo(['prebuild', '--no-install'], 'production');
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  let manifest;

  beforeAll(async () => {
    const manifestPath = getOutputPath('android/app/src/main/AndroidManifest.xml');
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  });

  it('ends up with no permission for the network, camera or microphone', async () => {
    const manifests = [manifest, ...(await readLibraryManifests())];
    const removedNames = listRemovedPermissionNames(manifest);

    const mergedNames = manifests
      .flatMap(listPermissionNames)
      .filter((name) => !removedNames.includes(name));

    expect(new Set(mergedNames)).toEqual(
      new Set([
        'android.permission.DETECT_SCREEN_CAPTURE',
        'android.permission.VIBRATE',
        // Up to Android 12, expo-image-picker requests these two together as photo access.
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  it('lets a development build reach Metro', () => {
    const config = JSON.parse(runExpo(['config', '--json'], 'development'));

    expect(config.android.blockedPermissions).not.toContain(INTERNET);
  });

  it('turns backups off and refers to the data extraction rules', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the app’s files from %s', async (name) => {
    const rulesPath = getOutputPath('android/app/src/main/res/xml/data_extraction_rules.xml');

    const rules = await XML.readXMLAsync({ path: rulesPath });

    const [section] = rules['data-extraction-rules'][name];
    expect(section.exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
  });

  // A mirrored layout would move the canvas's overlays away from the page coordinates they mark.
  it('keeps the layout left-to-right in a right-to-left locale', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    expect(application.$['android:supportsRtl']).toBe('false');
  });

  it('has a monochrome launcher icon', () => {
    const iconXml = readOutputFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(iconXml).toContain('<monochrome');
  });
});

describe('iOS', () => {
  it('asks for photo access and nothing else', () => {
    const usageKeys = readOutputFile('ios/Inkfold/Info.plist').match(/NS\w+UsageDescription/g);

    expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  it('keeps the layout left-to-right in a right-to-left locale', () => {
    expect(readOutputFile('ios/Inkfold/Info.plist')).toMatch(/_supportsRTL<\/key>\s*<false\/>/);
  });

  it('does not show Documents in the Files app', () => {
    expect(readOutputFile('ios/Inkfold/Info.plist')).not.toContain('UIFileSharingEnabled');
  });

  it('excludes Documents/journal from backups during launch', () => {
    expect(readOutputFile('ios/Inkfold/AppDelegate.swift')).toMatch(
      /documentsDirectory.+"journal".+isExcludedFromBackup = true.+return super\.application/s,
    );
  });
});
