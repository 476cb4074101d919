const APP_GROUPS = "com.apple.security.application-groups";

// The plugin creates targets in the order of their directory names. This directory must sort after
// `watch`, or its extension is embedded in the phone app.
module.exports = (config) => ({
  type: "watch-widget",
  name: "PenTallyWatchWidget",
  displayName: config.name,
  bundleIdentifier: ".watch.widget",
  deploymentTarget: "10.0",
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
