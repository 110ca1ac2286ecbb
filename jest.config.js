/** Packages that ship only ES modules or untranspiled source. */
const NEEDS_BABEL = [
  "@?(react-native|expo)[^/]*",
  "@noble",
  "@react-navigation",
  "@scure",
  "@shopify",
  "ibantools",
  "mrz",
  "otpauth",
  "pbf",
  "standard-navigation",
];

const roots = ["<rootDir>/test/phone"];

/** Jest runs what concerns the phone builds. Vitest runs everything else. */
module.exports = {
  maxWorkers: 2,
  testTimeout: 600_000,
  projects: [
    ...["ios", "android"].map((platform) => ({
      roots,
      preset: `jest-expo/${platform}`,
      testMatch: ["**/*.phone.ts?(x)"],
      setupFilesAfterEnv: ["<rootDir>/test/phone/fakes/install.ts"],
      transformIgnorePatterns: [
        `/node_modules/(?!(${NEEDS_BABEL.join("|")})/)`,
      ],
    })),
    { roots, displayName: "Release", testMatch: ["**/*.release.ts"] },
  ],
};
