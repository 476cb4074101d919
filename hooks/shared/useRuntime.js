import { useContext } from "react";
import { useStore } from "zustand";

import { RuntimeContext } from "../../context/RuntimeContext";

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useActions() {
  return useRuntime().actions;
}

export function useAppStore(storeName, selector) {
  return useStore(useRuntime().stores[storeName], selector);
}
