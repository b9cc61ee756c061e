import { resolveColor, useAppTheme, useStyles } from '../styles'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANTS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  outlined: { background: 'transparent', content: 'primary', border: 'outline' },
  text: { background: 'transparent', content: 'primary' },
  sos: { background: 'sos', content: 'onSos', border: 'sosText' }
}
const DISABLED_VARIANT = { background: 'surfaceDisabled', content: 'onSurfaceDisabled' }

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  size = 'large',
  disabled = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)
  const { background, content, border = 'transparent' } = disabled ? DISABLED_VARIANT : VARIANTS[variant]
  const colorStyle = { backgroundColor: resolveColor(colors, background), borderColor: resolveColor(colors, border) }

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], colorStyle, style]}
      {...touchableProps}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <Text
        variant="labelLarge"
        color={content}
        align="center"
        style={[styles.label, variant === 'sos' && styles.sosLabel, size === 'medium' && styles.mediumLabel]}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const createStyles = ({ fonts, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: radii.sheet
  },
  large: { minHeight: 56, paddingHorizontal: 20 },
  medium: { minHeight: 48, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  mediumLabel: { fontSize: 16 },
  sosLabel: { ...fonts.bold, fontSize: 20, lineHeight: 26 }
})
