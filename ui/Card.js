import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";

export function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

/** A card with a divider between its children. */
export function ListCard({ children, ...props }) {
  return (
    <Card style={styles.list} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surface,
  },
  list: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
