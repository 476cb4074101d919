import { createFakeAudioFrameSource } from "./audioFrameSource";
import { createEmitter } from "./emitter";
import { createFakeSharedStore } from "./sharedStore";
import { createFakeStorage } from "./storage";

function createEventSource() {
  const { subscribe, emit } = createEmitter();
  return {
    addEventListener: (_type, listener) => ({ remove: subscribe(listener) }),
    emit,
  };
}

function createFakeAppState() {
  const { addEventListener, emit } = createEventSource();
  const appState = {
    currentState: "active",
    addEventListener,
    changeState(state) {
      appState.currentState = state;
      emit(state);
    },
  };
  return appState;
}

/** Returns a service whose methods only append their names to its `calls`. */
function createCallRecorder(methodNames) {
  const calls = [];
  const methods = methodNames.map((name) => [
    name,
    () => void calls.push(name),
  ]);
  return { calls, ...Object.fromEntries(methods) };
}

export function createFakeServices() {
  const speech = {
    utterances: [],
    speak: (text) => void speech.utterances.push(text),
  };
  const screenReader = {
    isOn: false,
    isSilentDuringCapture: false,
    announcements: [],
    isEnabled: async () => screenReader.isOn,
    announce: (text) => void screenReader.announcements.push(text),
  };
  const systemSettings = {
    ...createCallRecorder(["open"]),
    languageTags: ["en-US"],
    is24HourClock: false,
    getLanguageTags: () => systemSettings.languageTags,
    uses24HourClock: () => systemSettings.is24HourClock,
  };

  return {
    appState: createFakeAppState(),
    audioFrameSource: createFakeAudioFrameSource(),
    haptics: createCallRecorder([
      "playTick",
      "playLight",
      "playStrong",
      "playWarning",
    ]),
    keepAwake: createCallRecorder(["activate", "deactivate"]),
    linking: createEventSource(),
    screenReader,
    sharedStore: createFakeSharedStore(),
    speech,
    splashScreen: createCallRecorder(["hide"]),
    storage: createFakeStorage(),
    systemSettings,
  };
}
