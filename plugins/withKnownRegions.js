const { withXcodeProject } = require("expo/config-plugins");

/** Lists the app's languages as the Xcode project's localizations, which prebuild leaves at English. */
module.exports = function withKnownRegions(config) {
  return withXcodeProject(config, (modConfig) => {
    for (const language of Object.keys(modConfig.locales)) {
      modConfig.modResults.addKnownRegion(language);
    }
    return modConfig;
  });
};
