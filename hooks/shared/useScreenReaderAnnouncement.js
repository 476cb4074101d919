import { useEffect } from "react";

import { useRuntime } from "./useRuntime";

/** Reads out `text` when it appears or changes, if a screen reader is on. Live regions work on Android only. */
export function useScreenReaderAnnouncement(text) {
  const { services, i18n } = useRuntime();

  useEffect(() => {
    services.screenReader.isEnabled().then((isEnabled) => {
      if (isEnabled) services.screenReader.announce(text, i18n.language);
    });
  }, [services, i18n, text]);
}
