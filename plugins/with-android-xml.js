const path = require("node:path");
const { withDangerousMod, XML } = require("expo/config-plugins");

/**
 * Writes an XML file of our own under android/app/src.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ file: string, xml: object }>}
 */
exports.withAndroidXml = (config, { file, xml }) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const root = mod.modRequest.platformProjectRoot;
      await XML.writeXMLAsync({ path: path.join(root, "app/src", file), xml });
      return mod;
    },
  ]);
