import { resolveColor, useAppTheme } from '../styles'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function IconButton({
  icon,
  color = 'onSurface',
  backgroundColor = 'transparent',
  size = 48,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useAppTheme()
  const buttonStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: resolveColor(colors, backgroundColor),
    opacity: disabled ? 0.5 : 1
  }

  return (
    <Touchable disabled={disabled} style={[buttonStyle, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  )
}
