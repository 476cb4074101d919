import { resolveLanguage } from "../../i18n/languages";

/** Keeps i18next on the chosen language, or on the phone's if the setting is System. */
export function createLanguageController({ services, stores, i18n }) {
  function applyLanguage() {
    const language =
      stores.settings.getState().language ??
      resolveLanguage(services.systemSettings.getLanguageTags());
    if (language !== i18n.language) i18n.changeLanguage(language);
  }

  return {
    applyLanguage,

    connect() {
      const unsubscribe = stores.settings.subscribe(applyLanguage);
      // Android keeps the app running when the phone's language changes.
      const subscription = services.appState.addEventListener(
        "change",
        applyLanguage,
      );
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
