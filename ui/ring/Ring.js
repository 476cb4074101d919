import { useContext, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { COLORS, getTintColor } from "../../constants/colors";
import { DirectionContext } from "../../context/DirectionContext";
import { Arc } from "./Arc";
import {
  ARC_RADIUS,
  ARC_WIDTH,
  CENTER,
  getArcFraction,
  getTickSegments,
  VIEW_SIZE,
} from "./geometry";

const OVER_ARC_OUTLINE_WIDTH = ARC_WIDTH + 8;

function Ticks({ segments, color }) {
  if (segments.length === 0) return null;
  return (
    <Path
      d={segments.join("")}
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
    />
  );
}

/** The progress ring, mirrored in right-to-left layouts. `children` go at its centre. */
export function Ring({
  size,
  count,
  target,
  color,
  hasHalo = false,
  children,
}) {
  const isMirrored = useContext(DirectionContext) === "rtl";
  const tickSegments = useMemo(() => getTickSegments(target), [target]);
  const overFraction = getArcFraction(count - target, target);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View
        aria-hidden
        testID="ring"
        style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}
      >
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
        >
          {hasHalo && (
            <Circle
              cx={CENTER}
              cy={CENTER}
              r={CENTER - ARC_WIDTH / 2}
              fill="none"
              stroke={getTintColor(color)}
              strokeWidth={ARC_WIDTH}
            />
          )}
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={ARC_RADIUS}
            fill={COLORS.ringFace}
            stroke={COLORS.ringTrack}
            strokeWidth={ARC_WIDTH}
          />
          <Ticks segments={tickSegments.slice(count)} color={COLORS.ringTick} />
          <Ticks segments={tickSegments.slice(0, count)} color={color} />
          {count > 0 && (
            <Arc fraction={getArcFraction(count, target)} color={color} />
          )}
          {count > target && (
            <>
              <Arc
                fraction={overFraction}
                color={COLORS.background}
                width={OVER_ARC_OUTLINE_WIDTH}
              />
              <Arc fraction={overFraction} color={COLORS.warning} />
            </>
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
