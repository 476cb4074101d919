import { renderNoise } from "../../test/support/audio/synthesis";

const BUFFER_INTERVAL_MS = 20;

/** A microphone in a quiet room. */
export const simulatedRoom = {
  getPermissionStatus: async () => "granted",
  requestPermission: async () => "granted",

  async openStream(onSamples) {
    let seed = 0;
    const interval = setInterval(() => {
      seed += 1;
      onSamples(renderNoise({ durationS: BUFFER_INTERVAL_MS / 1000, seed }));
    }, BUFFER_INTERVAL_MS);

    return function closeStream() {
      clearInterval(interval);
    };
  },
};
