import { useState } from "react";
import { StyleSheet } from "react-native";

import licenses from "../../assets/licenses.json";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { DirectionContext } from "../../context/DirectionContext";
import { AppText } from "../../ui/AppText";
import { ListCard } from "../../ui/Card";
import { DirectionView } from "../../ui/DirectionView";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";

function LicenseRow({ name, license, text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        label={name}
        value={license}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          color={COLORS.textSecondary}
        />
      </ListRow>
      {isExpanded && (
        <AppText
          size="caption"
          color={COLORS.textSecondary}
          accessibilityLanguage="en"
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </>
  );
}

/** Package names and licence texts are English, so this list is always left-to-right. */
export function Licenses() {
  return (
    <Screen>
      <DirectionContext value="ltr">
        <DirectionView>
          <ListCard>
            {licenses.map((entry) => (
              <LicenseRow key={entry.name} {...entry} />
            ))}
          </ListCard>
        </DirectionView>
      </DirectionContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: SPACING.lg },
});
