import { TopicCard } from "./TopicCard";

export function DialBackReminder() {
  return <TopicCard icon="arrow-undo-outline" topic="dialBack" />;
}
