import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";

import { COUNTER_URL } from "../../constants/appInfo";
import { useRuntime } from "./useRuntime";

/** Handles a tap on a widget. The first screen of the stack is Counter, or the notice until it is accepted. */
export function useCounterLink(navigationRef) {
  const { linking } = useRuntime().services;

  useEffect(() => {
    const subscription = linking.addEventListener("url", ({ url }) => {
      if (url === COUNTER_URL && navigationRef.canGoBack()) {
        navigationRef.dispatch(StackActions.popToTop());
      }
    });
    return () => subscription.remove();
  }, [linking, navigationRef]);
}
