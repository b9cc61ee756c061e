import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { useAppTheme, useStyles } from '../styles'
import { countCharacters } from '../tools/text'
import { useAnnouncement } from './hooks/useAnnouncement'
import { Icon } from './Icon'
import { Text } from './Text'

/** `maxCharacterCount` adds a counter. It does not cut the text: validation names the problem instead. */
export function TextField({
  label,
  icon,
  error,
  hint,
  maxCharacterCount,
  trailing,
  value,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, dark } = useAppTheme()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)
  const characterCount = maxCharacterCount ? countCharacters(value.trim()) : 0
  useAnnouncement(error)

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="titleSmall">
        {label}
      </Text>
      <View style={[styles.box, (isFocused || error) && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} color="onSurfaceVariant" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          onFocus={handleFocus}
          onBlur={handleBlur}
          placeholderTextColor={colors.outline}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={styles.input}
          {...inputProps}
        />
        {maxCharacterCount && (
          <Text variant="bodySmall" color={characterCount > maxCharacterCount ? 'error' : 'onSurfaceVariant'}>
            {characterCount}/{maxCharacterCount}
          </Text>
        )}
        {trailing}
      </View>
      {error ? (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" size={20} color="error" />
          <Text variant="labelMedium" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        hint && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {hint}
          </Text>
        )
      )}
    </View>
  )
}

const createStyles = ({ colors, fonts, radii, spacing }) => ({
  field: { gap: spacing(1) },
  // The padding makes up for the border width, so that focus does not move the content.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 15,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.surface
  },
  focusedBox: { paddingHorizontal: 14, paddingVertical: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontSize: fonts.bodyLarge.fontSize,
    color: colors.onSurface
  },
  error: { flexDirection: 'row', gap: spacing(0.75) },
  errorText: { flex: 1 }
})
