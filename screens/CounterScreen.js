import { useEffect } from "react";

import { Counter } from "../components/CounterScreen/Counter";
import { useActions } from "../hooks/shared/useRuntime";

export function CounterScreen({ navigation }) {
  const { pauseListening } = useActions();
  useEffect(
    () => navigation.addListener("blur", pauseListening),
    [navigation, pauseListening],
  );
  return <Counter onNavigate={navigation.navigate} />;
}
