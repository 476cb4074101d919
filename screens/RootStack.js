import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useContext } from "react";

import { APP_NAME } from "../constants/appInfo";
import { COLORS } from "../constants/colors";
import { FONT_SIZES } from "../constants/typography";
import { FontContext } from "../context/FontContext";
import { useCounterLink } from "../hooks/shared/useCounterLink";
import { useLocale } from "../hooks/shared/useLocale";
import { useAppStore, useRuntime } from "../hooks/shared/useRuntime";
import { AboutScreen } from "./AboutScreen";
import { CalibrationScreen } from "./CalibrationScreen";
import { CounterScreen } from "./CounterScreen";
import { FirstRunScreen } from "./FirstRunScreen";
import { HistoryScreen } from "./HistoryScreen";
import { LanguageScreen } from "./LanguageScreen";
import { LicensesScreen } from "./LicensesScreen";
import { MicrophoneTestScreen } from "./MicrophoneTestScreen";
import { NoticeScreen } from "./NoticeScreen";
import { SettingsScreen } from "./SettingsScreen";
import { TargetScreen } from "./TargetScreen";
import { TipsScreen } from "./TipsScreen";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
  },
};

const SCREEN_OPTIONS = {
  title: APP_NAME,
  headerBackButtonDisplayMode: "minimal",
  headerShadowVisible: false,
  headerTintColor: COLORS.text,
};

const SUBSCREENS = [
  { name: "Target", component: TargetScreen, titleKey: "target.title" },
  { name: "History", component: HistoryScreen, titleKey: "history.title" },
  { name: "Settings", component: SettingsScreen, titleKey: "settings.title" },
  {
    name: "MicrophoneTest",
    component: MicrophoneTestScreen,
    titleKey: "microphoneTest.title",
  },
  {
    name: "Calibration",
    component: CalibrationScreen,
    titleKey: "calibration.title",
  },
  {
    name: "Language",
    component: LanguageScreen,
    titleKey: "settings.language",
  },
  { name: "Tips", component: TipsScreen, titleKey: "tips.title" },
  { name: "About", component: AboutScreen, titleKey: "about.title" },
  { name: "Notice", component: NoticeScreen, titleKey: "about.notice" },
  { name: "Licenses", component: LicensesScreen, titleKey: "about.licenses" },
];

export function RootStack() {
  const { t, direction } = useLocale();
  const fonts = useContext(FontContext);
  const { splashScreen } = useRuntime().services;
  const hasAcceptedNotice = useAppStore(
    "settings",
    (settings) => settings.disclaimerAcceptedAt !== null,
  );
  const navigationRef = useNavigationContainerRef();
  useCounterLink(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      direction={direction}
      onReady={splashScreen.hide}
    >
      <Stack.Navigator
        screenOptions={{
          ...SCREEN_OPTIONS,
          headerBackTitle: t("common.back"),
          headerTitleStyle: { ...fonts.semibold, fontSize: FONT_SIZES.heading },
        }}
      >
        {hasAcceptedNotice ? (
          <>
            <Stack.Screen
              name="Counter"
              component={CounterScreen}
              options={{ headerShown: false }}
            />
            {SUBSCREENS.map(({ name, component, titleKey }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={{ title: t(titleKey) }}
              />
            ))}
          </>
        ) : (
          <Stack.Screen
            name="FirstRun"
            component={FirstRunScreen}
            options={{ headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
