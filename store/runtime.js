import { createI18n } from "../i18n/createI18n";
import { createCounterActions } from "./actions/counterActions";
import { createHistoryActions } from "./actions/historyActions";
import { createPresetActions } from "./actions/presetActions";
import { createSettingsActions } from "./actions/settingsActions";
import { createAnnouncer } from "./controllers/announcer";
import { createCalibration } from "./controllers/calibration";
import { createHapticsController } from "./controllers/haptics";
import { createHistoryWriter } from "./controllers/historyWriter";
import { createLanguageController } from "./controllers/language";
import { createListeningController } from "./controllers/listening";
import { createMicrophone } from "./controllers/microphone";
import { createMicrophoneTest } from "./controllers/microphoneTest";
import { createOperationReceiver } from "./controllers/operationReceiver";
import { createSnapshotPublisher } from "./controllers/snapshotPublisher";
import { createStores } from "./stores";

/** Wires the stores, actions and controllers to `services`: the whole app except React. */
export function createRuntime(services) {
  const stores = createStores(services.storage);
  const i18n = createI18n();
  const microphone = createMicrophone(services);
  const base = { services, stores, i18n, microphone };

  const feedback = {
    haptics: createHapticsController(base),
    announcer: createAnnouncer(base),
  };
  const counterActions = createCounterActions({ ...base, ...feedback });
  const listening = createListeningController({
    ...base,
    ...feedback,
    counterActions,
  });
  const publisher = createSnapshotPublisher(base);
  const receiver = createOperationReceiver({ ...base, publisher, listening });
  const language = createLanguageController(base);
  const historyWriter = createHistoryWriter(stores);
  let isLoaded = false;

  language.applyLanguage();

  return {
    ...base,
    actions: {
      ...counterActions,
      ...createPresetActions(stores),
      ...createHistoryActions(stores),
      ...createSettingsActions(stores),
      startListening: listening.startListening,
      pauseListening: listening.pauseListening,
    },
    createMicrophoneTest: () => createMicrophoneTest({ ...base, ...feedback }),
    createCalibration: () => createCalibration({ ...base, ...feedback }),

    /** Reads the stored state and brings it up to date. Rejects if storage cannot be read; it can then be retried. */
    async load() {
      if (isLoaded) return;
      await Promise.all([
        stores.settings.load().then(language.applyLanguage),
        stores.counter.load(),
        stores.presets.load(),
        stores.history.load(),
      ]);
      await receiver.load();
      listening.restoreInactiveStatus();
      isLoaded = true;
    },

    /** Subscribes the controllers to their events, after `load()`. Returns a function that unsubscribes them. */
    connect() {
      const controllers = [
        language,
        microphone,
        feedback.announcer,
        listening,
        historyWriter,
        receiver,
        publisher,
      ];
      const disconnectors = controllers.map((controller) =>
        controller.connect(),
      );
      return () => {
        for (const disconnect of disconnectors) disconnect();
      };
    },
  };
}
