import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { COUNT_WARNINGS } from "../../constants/options";
import { useCounterSummary } from "../../hooks/CounterScreen/useCounterSummary";
import { useHasLargeText } from "../../hooks/shared/useHasLargeText";
import { useLocale } from "../../hooks/shared/useLocale";
import { useAppStore } from "../../hooks/shared/useRuntime";
import { selectWriteFailure } from "../../store/persistence/storageStatus";
import { WriteFailureBanner } from "../shared/WriteFailureBanner";
import { MicrophoneBanner } from "./MicrophoneBanner";
import { StateMessage } from "./StateMessage";
import { WarningBanner } from "./WarningBanner";

// The states whose message can be the tallest in some language.
const TALLEST_SUMMARIES = [
  ...COUNT_WARNINGS.flatMap((warning) => [
    { warning, status: "unavailable", progress: "below" },
    { warning, status: "listening", progress: "reached" },
  ]),
  { status: "denied", progress: "below" },
  { status: "denied", progress: "reached" },
  { status: "listening", progress: "over" },
];

function Message({ summary, isCompact, onLearnPen }) {
  const { warning, status, isWatchListening, writeFailure } = summary;
  const textSize = isCompact ? "caption" : "label";
  if (warning)
    return (
      <WarningBanner {...summary} textSize={textSize} onLearnPen={onLearnPen} />
    );
  if (writeFailure === "storage") return <WriteFailureBanner />;
  if (!isWatchListening && (status === "denied" || status === "unavailable")) {
    return <MicrophoneBanner {...summary} textSize={textSize} />;
  }
  if (writeFailure && summary.progress === "below")
    return <WriteFailureBanner />;
  return <StateMessage summary={summary} isCompact={isCompact} />;
}

/**
 * Holds one message, and is as tall as the tallest, so the ring and the buttons never move. It finds that height by
 * laying the tallest messages out invisibly, once for each language, width and text size.
 */
export function MessageArea({ screenWidth, isCompact, onLearnPen }) {
  const { language } = useLocale();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const summary = useCounterSummary();
  const writeFailure = useAppStore("storageStatus", selectWriteFailure);
  const [measurement, setMeasurement] = useState({
    layoutKey: null,
    height: 0,
  });
  const layoutKey = [language, screenWidth, fontScale, isCompact].join();

  return (
    <View
      style={[
        !hasLargeText && styles.centered,
        { minHeight: measurement.height },
      ]}
    >
      <Message
        summary={{ ...summary, writeFailure }}
        isCompact={isCompact}
        onLearnPen={onLearnPen}
      />
      {screenWidth > 0 && measurement.layoutKey !== layoutKey && (
        <View
          key={layoutKey}
          aria-hidden
          style={styles.probe}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.height > 0)
              setMeasurement({ layoutKey, height: layout.height });
          }}
        >
          {TALLEST_SUMMARIES.map((tallSummary, index) => (
            <View key={index} style={styles.probeColumn}>
              <Message summary={tallSummary} isCompact={isCompact} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not with large text, where the area is so tall that its middle can be out of view.
  centered: { justifyContent: "center" },
  probe: {
    position: "absolute",
    width: "100%",
    flexDirection: "row",
    overflow: "hidden",
    opacity: 0,
    pointerEvents: "none",
  },
  probeColumn: { width: "100%" },
});
