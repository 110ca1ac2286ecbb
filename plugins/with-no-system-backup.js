const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { withAndroidXml } = require("./with-android-xml");

const DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

const NOTHING = {
  exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })),
};

/**
 * From Android 12, `allowBackup: false` no longer stops a phone-to-phone
 * transfer. These rules do.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => {
  const withRules = withAndroidXml(config, {
    file: "main/res/xml/data_extraction_rules.xml",
    xml: {
      "data-extraction-rules": {
        "cloud-backup": NOTHING,
        "device-transfer": NOTHING,
      },
    },
  });
  return withAndroidManifest(withRules, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifest.modResults,
    );
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return manifest;
  });
};
