module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/test/build"],
  globalSetup: "<rootDir>/test/build/support/globalSetup.js",
};
