const { getDefaultConfig } = require("expo/metro-config");

/** Metro's settings for the entry point that lives in `entryFolder`. */
exports.metroConfigFor = (entryFolder) => {
  const config = getDefaultConfig(entryFolder);
  config.watchFolders = [__dirname];
  // A screen's code runs when it is first shown, not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
