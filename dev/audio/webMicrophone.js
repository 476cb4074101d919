import { SAMPLE_RATE } from "../../test/support/audio/synthesis";

// Each of these would flatten a click.
const CONSTRAINTS = {
  audio: {
    channelCount: 1,
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

function stopTracks(stream) {
  for (const track of stream.getTracks()) track.stop();
}

/** The computer's microphone, through Web Audio. */
export const webMicrophone = {
  async getPermissionStatus() {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state === "prompt" ? "undetermined" : state;
  },

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
    } catch (error) {
      // Any other error is about the device, and `openStream` reports it.
      if (error.name === "NotAllowedError") return "denied";
    }
    return "granted";
  },

  async openStream(onSamples) {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    await context.audioWorklet.addModule("/sampleForwarder.js");
    const forwarder = new AudioWorkletNode(context, "sample-forwarder", {
      numberOfOutputs: 0,
    });
    forwarder.port.onmessage = ({ data }) => onSamples(data);
    context.createMediaStreamSource(stream).connect(forwarder);

    return function closeStream() {
      forwarder.port.close();
      stopTracks(stream);
      context.close();
    };
  },
};
