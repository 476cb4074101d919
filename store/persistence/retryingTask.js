const RETRY_DELAY_MS = 2000;

function waitForRetry() {
  return new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
}

/**
 * Runs the async function `run` after each `schedule()`, one run at a time, and repeats a run until it succeeds.
 * Calls made before a run starts share that run, so `run` must read the latest state.
 */
export function createRetryingTask(run, onFailureChange) {
  let isScheduled = false;
  let completion = Promise.resolve();

  async function runUntilSuccess() {
    isScheduled = false;
    for (;;) {
      try {
        await run();
        break;
      } catch {
        onFailureChange(true);
        await waitForRetry();
      }
    }
    onFailureChange(false);
  }

  return {
    schedule() {
      if (isScheduled) return;
      isScheduled = true;
      completion = completion.then(runUntilSuccess);
    },
    waitUntilDone: () => completion,
  };
}
