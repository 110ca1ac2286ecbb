module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Leaves Paper's unused components out of a release.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
