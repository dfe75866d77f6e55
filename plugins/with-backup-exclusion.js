// Both systems copy app data to their cloud by default. This plugin turns that off where
// app.json cannot: `android.allowBackup` covers neither iOS nor Android's device transfer.
const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// "journal" is the directory of src/infrastructure/files/journal-directory.ts. The attribute is
// set on every launch, because the system does not guarantee to keep it.
const SWIFT_EXCLUSION_CODE = `    do {
      var journalURL = URL.documentsDirectory.appending(path: "journal", directoryHint: .isDirectory)
      try FileManager.default.createDirectory(at: journalURL, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try journalURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the journal directory from backups: %@", error.localizedDescription)
    }`;

function createRulesXml() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...['  <cloud-backup>', ...exclusions, '  </cloud-backup>'],
    ...['  <device-transfer>', ...exclusions, '  </device-transfer>'],
    '</data-extraction-rules>\n',
  ].join('\n');
}

function withAndroidRulesFile(config) {
  async function writeRulesFile(modConfig) {
    const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await fs.mkdir(directory, { recursive: true });
    await fs.writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), createRulesXml());
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeRulesFile]);
}

function withAndroidRulesReference(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

function withIosDirectoryExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents() throws if the anchor is missing, so a changed template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION_CODE,
      tag: 'journal-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

module.exports = (config) =>
  withPlugins(config, [withAndroidRulesFile, withAndroidRulesReference, withIosDirectoryExclusion]);
