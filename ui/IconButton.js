import { RADII } from "../constants/radius";
import { MIN_TOUCH_SIZE } from "../constants/spacing";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function IconButton({
  icon,
  iconSize = 26,
  size = MIN_TOUCH_SIZE,
  color,
  backgroundColor,
  ...props
}) {
  return (
    <Touchable
      style={{
        width: size,
        height: size,
        borderRadius: RADII.full,
        backgroundColor,
      }}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
