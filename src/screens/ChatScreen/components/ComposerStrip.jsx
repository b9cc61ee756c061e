import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { Icon, MAX_BAR_FONT_SCALE, Text, useAppTheme, useIsCompact } from '../../../ui'

const TONES = {
  muted: { background: 'surfaceVariant', content: 'onSurfaceVariant' },
  radio: { background: 'radioContainer', content: 'onRadioContainer' },
  error: { background: 'errorContainer', content: 'onErrorContainer' }
}

/** A line of status above the composer. Screen readers announce `text` when it changes, but not `counter`. */
export function ComposerStrip({ tone, icon, text, counter }) {
  const { colors } = useAppTheme()
  const isCompact = useIsCompact()
  const { background, content } = TONES[tone]
  const textProps = { variant: 'labelMedium', color: content, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE }

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text)
  }, [text])

  return (
    <View accessible style={[styles.strip, { backgroundColor: colors[background] }]}>
      {!isCompact && <Icon name={icon} size={18} color={content} />}
      <Text {...textProps} style={styles.text}>
        {text}
      </Text>
      {counter && (
        <Text {...textProps} face="bold" style={styles.counter}>
          {counter}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 36,
    paddingHorizontal: 16,
    paddingVertical: 6
  },
  text: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] }
})
