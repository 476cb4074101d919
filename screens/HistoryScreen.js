import { useCallback } from "react";

import { History } from "../components/HistoryScreen/History";

export function HistoryScreen({ navigation }) {
  const setHeaderButton = useCallback(
    (headerRight) => navigation.setOptions({ headerRight }),
    [navigation],
  );
  return <History setHeaderButton={setHeaderButton} />;
}
