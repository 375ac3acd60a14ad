const path = require('node:path');
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12 on, `allowBackup: false` no longer stops the copy to a new phone. */
module.exports = function withoutDeviceTransfer(config) {
  return withDangerousMod(withAndroidManifest(config, nameRules), ['android', writeRules]);
};

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
  return config;
}

async function writeRules(config) {
  const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: path.join(config.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
  });
  return config;
}
