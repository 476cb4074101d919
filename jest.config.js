const APP_TEST_DIRECTORY = "<rootDir>/test/app/";

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`${APP_TEST_DIRECTORY}**/*.test.js`],
    setupFilesAfterEnv: ["<rootDir>/test/support/setupApp.js"],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/test/**/*.test.js"],
      testPathIgnorePatterns: [APP_TEST_DIRECTORY, "<rootDir>/test/build/"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
