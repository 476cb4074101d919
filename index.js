import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { AppState, Linking } from "react-native";

import { App } from "./App";
import { createAudioFrameSource } from "./services/audioFrameSource";
import { haptics } from "./services/haptics";
import { keepAwake } from "./services/keepAwake";
import { screenReader } from "./services/screenReader";
import { createSharedStore } from "./services/sharedStore";
import { speech } from "./services/speech";
import { systemSettings } from "./services/systemSettings";

const services = {
  appState: AppState,
  audioFrameSource: createAudioFrameSource(),
  haptics,
  keepAwake,
  linking: Linking,
  screenReader,
  sharedStore: createSharedStore(),
  speech,
  splashScreen: SplashScreen,
  storage: AsyncStorage,
  systemSettings,
};

function PhoneApp() {
  return <App services={services} />;
}

SplashScreen.preventAutoHideAsync();
registerRootComponent(PhoneApp);
