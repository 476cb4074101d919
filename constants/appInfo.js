import appConfig from "../app.json";

export const APP_NAME = appConfig.expo.name;
export const APP_VERSION = appConfig.expo.version;
export const COUNTER_URL = `${appConfig.expo.scheme}://counter`;
