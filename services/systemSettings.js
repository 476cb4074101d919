import { getCalendars, getLocales } from "expo-localization";
import { Linking } from "react-native";

export const systemSettings = {
  open: () => Linking.openSettings(),
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
