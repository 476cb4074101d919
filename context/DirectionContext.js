import { createContext } from "react";

/** "ltr" or "rtl", from the app's language. `I18nManager.isRTL` follows the phone's and changes only on restart. */
export const DirectionContext = createContext("ltr");
