import { Target } from "../components/TargetScreen/Target";

export function TargetScreen({ navigation }) {
  return <Target onDone={navigation.goBack} />;
}
