import { renderAndroidFiles } from "./android";
import { renderStringCatalogs } from "./stringCatalogs";
import { renderSwiftFiles } from "./swift";

/** Returns `{ [repositoryRelativePath]: content }` for every generated file. */
export function renderNativeFiles(locales) {
  return {
    ...renderAndroidFiles(locales),
    ...renderSwiftFiles(locales),
    ...renderStringCatalogs(locales),
  };
}
