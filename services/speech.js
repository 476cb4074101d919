import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

let voicesPromise;

/** Returns the phone's own variant of `language`, such as en-GB for en. */
function getLanguageTag(language) {
  return (
    getLocales().find(({ languageCode }) => languageCode === language)
      ?.languageTag ?? language
  );
}

const getSpeechLanguage = Platform.select({
  // expo-speech passes this to Locale(language), which does not parse a region.
  android: (language) => language.split("-")[0],
  default: getLanguageTag,
});

/** Google's Android voices end in "-local" or "-network". Other engines, and iOS, speak on the device by default. */
function findLocalVoice(voices, language) {
  const localVoices = voices.filter(
    (voice) =>
      voice.identifier.endsWith("-local") &&
      voice.language.startsWith(language),
  );
  return (
    localVoices.find((voice) => voice.language === getLanguageTag(language)) ??
    localVoices[0]
  );
}

export const speech = {
  /** Replaces the current utterance. */
  async speak(text, language) {
    // Android rejects when the engine has no voice list. Its default voice still speaks.
    voicesPromise ??= Speech.getAvailableVoicesAsync().catch(() => []);
    const voice = findLocalVoice(await voicesPromise, language);
    // Not awaited: native calls run in order, and awaiting would let two quick utterances both stop, then both speak.
    Speech.stop();
    Speech.speak(text, {
      language: getSpeechLanguage(language),
      voice: voice?.identifier,
    });
  },
};
