import { renderAndroidFiles } from "./android";
import { renderAppleFiles } from "./apple";

/** Returns `{ [repositoryRelativePath]: content }` for every generated file. */
export function renderNativeFiles(locales) {
  return { ...renderAndroidFiles(locales), ...renderAppleFiles(locales) };
}
