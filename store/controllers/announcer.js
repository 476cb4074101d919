import { getCount, getProgress, getWarnings } from "../../counter/counter";
import { formatNumber } from "../../i18n/digits";

// Longer than the gap between clicks in slow dialling (500 ms) and than a change of grip.
const DIALLING_PAUSE_MS = 900;

/** Speaks the counter's key moments, through the screen reader if one is on. */
export function createAnnouncer({ services, stores, microphone, i18n }) {
  const { screenReader, speech } = services;
  const { t } = i18n;
  let pauseTimeout;

  async function announceText(text) {
    clearTimeout(pauseTimeout);
    // Closing the stream deactivates the iOS audio session, which would cut the utterance off.
    await microphone.waitUntilSettled();
    const isScreenReaderEnabled = await screenReader.isEnabled();
    if (!isScreenReaderEnabled && !stores.settings.getState().speechEnabled)
      return;

    microphone.requestOutput("speech");
    const isScreenReaderSilent =
      screenReader.isSilentDuringCapture && microphone.hasRecentCapture();
    if (isScreenReaderEnabled && !isScreenReaderSilent)
      screenReader.announce(text);
    else speech.speak(text, i18n.language);
  }

  function announceAfterPause(getText) {
    clearTimeout(pauseTimeout);
    pauseTimeout = setTimeout(() => announceText(getText()), DIALLING_PAUSE_MS);
  }

  /** An utterance replaces the one before it, so each repeats the warning: a doubtful count never sounds sure. */
  function appendWarning(text) {
    const warning = getWarnings(stores.counter.getState()).at(-1);
    return warning ? `${text}\n${t(`warning.${warning}.title`)}` : text;
  }

  function describeCount() {
    const counter = stores.counter.getState();
    const count = getCount(counter);
    if (count > counter.target)
      return t("speech.over", { count: count - counter.target });
    return count === counter.target
      ? t("counter.message.reached")
      : formatNumber(count, i18n.language);
  }

  function handleCounterChange(counter, previousCounter) {
    // A companion can change the count while the phone is in a pocket.
    if (services.appState.currentState === "background") return;

    const count = getCount(counter);
    const previousCount = getCount(previousCounter);
    const progress = getProgress(count, counter.target);
    const hasCrossedTarget =
      progress !== "below" &&
      progress !== getProgress(previousCount, counter.target);
    const warning = getWarnings(counter).at(-1);

    if (hasCrossedTarget) {
      announceText(appendWarning(describeCount()));
    } else if (warning && warning !== getWarnings(previousCounter).at(-1)) {
      const advice =
        progress === "below" ? t(`warning.${warning}.advice`) : describeCount();
      announceText(`${t(`warning.${warning}.title`)}\n${advice}`);
    } else if (count !== previousCount) {
      announceAfterPause(() => appendWarning(describeCount()));
    }
  }

  return {
    announceText,
    announceAfterPause,

    announceListening() {
      const clickCount = getCount(stores.counter.getState());
      const lines = [t("counter.status.listening")];
      if (clickCount > 0)
        lines.push(t("counter.message.continuing", { clickCount }));
      announceText(appendWarning(lines.join("\n")));
    },

    /** `reason` is "interrupted", "denied", "unavailable" or "ended". */
    announceStop(reason) {
      announceText(appendWarning(t(`capture.${reason}`)));
    },

    connect() {
      const unsubscribe = stores.counter.subscribe(handleCounterChange);
      return () => {
        unsubscribe();
        clearTimeout(pauseTimeout);
      };
    },
  };
}
