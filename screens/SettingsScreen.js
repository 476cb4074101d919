import { Settings } from "../components/SettingsScreen/Settings";

export function SettingsScreen({ navigation }) {
  return <Settings onNavigate={navigation.navigate} />;
}
