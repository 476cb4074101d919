import { createContext } from "react";

import { RUBIK_FONTS } from "../constants/typography";

/** The text style of each font weight. */
export const FontContext = createContext(RUBIK_FONTS);
