import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";

let voicesPromise;

/** Returns the phone's own variant of `language`, such as en-GB for en. */
function getLanguageTag(language) {
  return (
    getLocales().find(({ languageCode }) => languageCode === language)
      ?.languageTag ?? language
  );
}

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
    voicesPromise ??= Speech.getAvailableVoicesAsync();
    const voice = findLocalVoice(await voicesPromise, language);
    // Not awaited: native calls run in order, and awaiting would let two quick utterances both stop, then both speak.
    Speech.stop();
    Speech.speak(text, { language, voice: voice?.identifier });
  },
};
