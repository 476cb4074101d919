/** Plays a haptic if the setting is on and the detector can tell it from a click. */
export function createHapticsController({ services, stores, microphone }) {
  function playHaptic(outputKind, play) {
    if (
      stores.settings.getState().haptics &&
      microphone.requestOutput(outputKind)
    )
      play();
  }

  const { haptics } = services;
  return {
    playTick: () => playHaptic("tick", haptics.playTick),
    playLimit: () => playHaptic("tick", haptics.playLight),
    playReached: () => playHaptic("strongHaptic", haptics.playStrong),
    playWarning: () => playHaptic("strongHaptic", haptics.playWarning),
  };
}
