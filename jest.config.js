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

const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  setupFiles: ["<rootDir>/test/phone/setup.js"],
  modulePathIgnorePatterns: ["<rootDir>/(bench|dev/dist|dev/.data)/"],
  testMatch: ["<rootDir>/{app,native,test/phone}/**/*.test.{js,jsx}"],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 120_000,
};
