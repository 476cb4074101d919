import { useCallback, useEffect, useRef, useState } from "react";

import { parseTarget } from "../../counter/input";
import { useLocale } from "../shared/useLocale";
import { useActions, useAppStore } from "../shared/useRuntime";

/**
 * Holds typed text apart from the target until editing ends or the screen closes. Otherwise typing 1000 would set
 * the target to 100 on the way.
 */
export function useTargetDraft() {
  const { formatNumber } = useLocale();
  const { setTarget } = useActions();
  const target = useAppStore("counter", (counter) => counter.target);
  const [draftText, setDraftText] = useState(null);
  const draftTargetRef = useRef(undefined);

  const discardDraft = useCallback(() => {
    draftTargetRef.current = undefined;
    setDraftText(null);
  }, []);

  const commitDraft = useCallback(() => {
    if (draftTargetRef.current === undefined) return;
    setTarget(draftTargetRef.current);
    discardDraft();
  }, [setTarget, discardDraft]);

  useEffect(() => commitDraft, [commitDraft]);

  const text = draftText ?? formatNumber(target);
  return {
    text,
    error: parseTarget(text).error,
    commitDraft,
    discardDraft,

    changeText(changedText) {
      draftTargetRef.current = parseTarget(changedText).value;
      setDraftText(changedText);
    },

    stepTarget(value) {
      discardDraft();
      setTarget(value);
    },
  };
}
