// Libraries that ship as ES modules or with JSX, which Jest must transform.
const UNTRANSPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "react-error-boundary",
  "geodesy",
  "p-limit",
  "yocto-queue",
];

// The preset would compile for an older engine than the phone bundles do, and more slowly.
const babelFor = (os) => ({
  caller: { name: "metro", bundler: "jest", platform: os, engine: "hermes" },
  inputSourceMap: false,
});

const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  setupFiles: ["<rootDir>/test/phone/setup.js"],
  modulePathIgnorePatterns: ["<rootDir>/(bench|dev/dist|dev/.data)/"],
  testMatch: ["<rootDir>/{app,native,test/phone}/**/*.test.{js,jsx}"],
  transform: { "\\.[jt]sx?$": ["babel-jest", babelFor(os)] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native/Libraries/Renderer/implementations/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  // Most of the time goes on compiling for each system, which more workers would repeat.
  maxWorkers: 2,
  testTimeout: 120_000,
};
