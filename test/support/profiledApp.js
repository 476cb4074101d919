import { Profiler } from "react";

import { launchApp, startListening } from "./app";
import { createServices } from "./runtime";
import { buildSession } from "./storedData";

/** Launches the app listening at 1 of 999. `getCommitCount` returns React's commits since then. */
export async function renderProfiledApp(storedData) {
  let commitCount = 0;

  function CommitCounter({ children }) {
    return (
      <Profiler id="app" onRender={() => commitCount++}>
        {children}
      </Profiler>
    );
  }

  const counter = { target: 999, session: buildSession({ count: 1 }) };
  const services = createServices({ counter, ...storedData });
  await launchApp(services, { wrapper: CommitCounter });
  await startListening(services);
  const initialCommitCount = commitCount;
  return { services, getCommitCount: () => commitCount - initialCommitCount };
}
