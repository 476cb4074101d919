import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "../constants/colors";
import { MAX_CONTENT_WIDTH, SPACING } from "../constants/spacing";

/** A column that is centred on tablets. */
export function Column({ style, ...props }) {
  return <View style={[styles.column, style]} {...props} />;
}

/** Keeps its children inside the safe area. A screen without a header has the gradient. */
export function ScreenFrame({
  hasHeader = true,
  hasBottomInset = true,
  onLayout,
  children,
}) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View onLayout={onLayout} style={[styles.frame, safeAreaStyle]}>
      {!hasHeader && (
        <LinearGradient
          colors={[COLORS.backgroundTop, COLORS.background]}
          locations={[0, 0.55]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

/** A scrolling column, with an optional `footer` that stays in view. */
export function Screen({
  hasHeader,
  footer,
  scrollRef,
  onLayout,
  onScroll,
  style,
  footerStyle,
  children,
}) {
  // Without a footer the content scrolls under the home indicator, and ends above it.
  const insets = useSafeAreaInsets();
  const paddingBottom = footer ? 0 : insets.bottom;
  return (
    <ScreenFrame
      hasHeader={hasHeader}
      hasBottomInset={Boolean(footer)}
      onLayout={onLayout}
    >
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={onScroll}
        alwaysBounceVertical={false}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        <Column style={[styles.content, style]}>{children}</Column>
      </Animated.ScrollView>
      {footer && <Column style={[styles.footer, footerStyle]}>{footer}</Column>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: COLORS.background },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
