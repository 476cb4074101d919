const APP_GROUPS = "com.apple.security.application-groups";

module.exports = (config) => ({
  type: "watch",
  name: "PenTallyWatch",
  displayName: config.name,
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
