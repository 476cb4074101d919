import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { FONT_FAMILIES } from "../../constants/typography";
import { useRuntime } from "./useRuntime";

const FONTS = {
  [FONT_FAMILIES.regular]: Rubik_400Regular,
  [FONT_FAMILIES.medium]: Rubik_500Medium,
  [FONT_FAMILIES.semibold]: Rubik_600SemiBold,
  ...Ionicons.font,
};

/** Loads fonts and stored state, then connects the runtime. Returns whether the screens can render. */
export function useStartup() {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // Waits for both, so that the error screen has its fonts when storage fails first.
    Promise.allSettled([loadFonts(FONTS), runtime.load()]).then((results) => {
      const rejection = results.find(({ status }) => status === "rejected");
      if (rejection) showBoundary(rejection.reason);
      else setIsLoaded(true);
    });
  }, [runtime, showBoundary]);

  useEffect(
    () => (isLoaded ? runtime.connect() : undefined),
    [isLoaded, runtime],
  );

  return isLoaded;
}
