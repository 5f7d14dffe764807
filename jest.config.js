const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  roots: ["app", "native", "modules", "test/phone"],
  testMatch: ["<rootDir>/{app,native,test/phone}/**/*.test.{js,jsx}"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 120_000,
};
