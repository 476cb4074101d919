import { useEffect } from "react";

import { useRuntime } from "./useRuntime";

/** Reads out `text` when it appears or changes, if a screen reader is on. Live regions work on Android only. */
export function useScreenReaderAnnouncement(text) {
  const { screenReader } = useRuntime().services;

  useEffect(() => {
    screenReader.isEnabled().then((isEnabled) => {
      if (isEnabled) screenReader.announce(text);
    });
  }, [screenReader, text]);
}
