const { readLocales } = require("./scripts/nativeStrings/readLocales");

function getUsageDescriptions(locale) {
  return { NSMicrophoneUsageDescription: locale.permission.microphone };
}

/** Adds to app.json the values that come from the environment and from i18n/locales. */
module.exports = function createConfig({ config }) {
  const locales = readLocales();
  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: process.env.APPLE_TEAM_ID,
      infoPlist: {
        ...config.ios.infoPlist,
        ...getUsageDescriptions(locales.en),
      },
    },
    // Without the `ios` key the texts also become Android resources, which fail the release build's lint.
    locales: Object.fromEntries(
      Object.entries(locales).map(([language, locale]) => [
        language,
        { ios: getUsageDescriptions(locale) },
      ]),
    ),
    plugins: [
      ...config.plugins,
      ["expo-localization", { supportedLocales: Object.keys(locales) }],
    ],
  };
};
