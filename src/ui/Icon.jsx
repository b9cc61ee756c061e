import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { resolveColor, useAppTheme } from '../styles'

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'onSurface', style }) {
  const { colors } = useAppTheme()

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(colors, color)}
      style={[{ lineHeight: size }, style]}
    />
  )
}
