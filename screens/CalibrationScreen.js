import { Calibration } from "../components/CalibrationScreen/Calibration";

export function CalibrationScreen({ navigation }) {
  return <Calibration onDone={navigation.goBack} />;
}
