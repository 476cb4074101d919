import { Platform } from "react-native";

import { useLocale } from "../../hooks/shared/useLocale";
import { Screen } from "../../ui/Screen";
import { SectionTitle } from "../../ui/SectionTitle";
import { TopicCard } from "../shared/TopicCard";

const HAS_WATCH_APP = Platform.OS !== "android";

export function Tips() {
  const { t } = useLocale();
  return (
    <Screen>
      <SectionTitle>{t("tips.countingSection")}</SectionTitle>
      <TopicCard icon="phone-portrait-outline" topic="tips.distance" />
      <TopicCard icon="speedometer-outline" topic="tips.pace" />
      <TopicCard icon="pause-outline" topic="tips.pause" />
      <TopicCard icon="layers-outline" topic="tips.surface" />
      <TopicCard icon="warning-outline" topic="tips.warning" />
      <SectionTitle>{t("tips.companionSection")}</SectionTitle>
      <TopicCard icon="apps-outline" topic="tips.widget" />
      {HAS_WATCH_APP && (
        <>
          <TopicCard icon="watch-outline" topic="tips.watch" />
          <TopicCard icon="radio-button-on-outline" topic="tips.actionButton" />
        </>
      )}
    </Screen>
  );
}
