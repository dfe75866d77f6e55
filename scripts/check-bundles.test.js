const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const SHIPPED_SOURCES = ['/index.tsx', '/src/core/limits.ts', '/node_modules/uuid/dev/index.js'];

function checkBundles(sourcesByPlatform) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'inkfold-bundles-'));
  for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    fs.mkdirSync(bundleDirectory, { recursive: true });
    const indexMap = { sections: sources.map((source) => ({ map: { sources: [source] } })) };
    fs.writeFileSync(path.join(bundleDirectory, 'index.js.map'), JSON.stringify(indexMap));
  }
  const scriptPath = path.join(__dirname, 'check-bundles.mjs');
  const result = spawnSync(process.execPath, [scriptPath, outputDirectory], { encoding: 'utf8' });
  fs.rmSync(outputDirectory, { recursive: true });
  return result;
}

it('accepts bundles of shipped code', () => {
  expect(checkBundles({ ios: SHIPPED_SOURCES, android: SHIPPED_SOURCES }).status).toBe(0);
});

it.each(['/dev/sample/sample-lock.json', '/test/support/builders.ts', '/src/core/limits.test.ts'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    const result = checkBundles({
      ios: SHIPPED_SOURCES,
      android: [...SHIPPED_SOURCES, sourcePath],
    });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(sourcePath) });
  },
);

it('rejects a source map whose paths it cannot interpret', () => {
  const result = checkBundles({ ios: ['../index.tsx'], android: SHIPPED_SOURCES });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('does not list') });
});
