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

function projectFor(platform, testMatch) {
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    roots: ["<rootDir>/test/phone"],
    testMatch: [testMatch],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { presets: ["expo"], caller }],
    },
  };
}

/** Jest runs what concerns the phone builds. Vitest runs everything else. */
module.exports = {
  testTimeout: 600_000,
  projects: [
    ...["ios", "android"].map((platform) => ({
      ...projectFor(platform, "**/*.phone.ts?(x)"),
      preset: `jest-expo/${platform}`,
      setupFilesAfterEnv: ["<rootDir>/test/phone/fakes/install.ts"],
      transformIgnorePatterns: [
        `/node_modules/(?!(${NEEDS_BABEL.join("|")})/)`,
      ],
    })),
    { ...projectFor("node", "**/*.release.ts"), displayName: "Release" },
  ],
};
