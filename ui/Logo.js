import Svg, { Path } from "react-native-svg";

import { LOGO_PATHS } from "../constants/logo";

export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO_PATHS.map((path) => (
        <Path key={path.d} fill="none" strokeLinecap="round" {...path} />
      ))}
    </Svg>
  );
}
