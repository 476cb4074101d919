import { createContext } from "react";

/** Provides the result of `createRuntime`: services, stores and actions. */
export const RuntimeContext = createContext(null);
