import { createContext, useContext, useState } from 'react'
import { View } from 'react-native'

import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppTheme, useStyles } from '../styles'

/** The elements that every screen shows under its header. They are built from this kit, so the navigator provides them. */
export const ScreenBannerContext = createContext(null)

// Keeps a focused field's error message visible too.
const FOCUSED_FIELD_CLEARANCE = 64

export function Screen({
  header,
  footer,
  scrollable = true,
  padded = true,
  hasBottomInset = true,
  contentStyle,
  children
}) {
  const { spacing } = useAppTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const banners = useContext(ScreenBannerContext)
  const [footerHeight, setFooterHeight] = useState(0)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing = contentHeight > viewportHeight + 1
  const contentInset = hasBottomInset && !footer ? insets.bottom : 0

  const topBars = (
    <>
      {header}
      {banners}
    </>
  )
  const footerBar = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, isOverflowing && styles.dividedFooter, { paddingBottom: Math.max(insets.bottom, 8) + 8 }]}
    >
      {footer}
    </View>
  )

  // The open keyboard covers the bottom inset, so both layouts subtract the inset from its height.
  if (!scrollable) {
    return (
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
        {topBars}
        <View style={[styles.fill, { marginBottom: contentInset }, contentStyle]}>{children}</View>
        {footerBar}
      </KeyboardAvoidingView>
    )
  }

  return (
    <View style={styles.screen}>
      {topBars}
      <KeyboardAwareScrollView
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        // Unpadded content continues the header, and a bounce would open a gap between them.
        bounces={padded}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          style={[styles.content, padded && styles.padded, { paddingBottom: contentInset + spacing(2) }, contentStyle]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footerBar && <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerBar}</KeyboardStickyView>}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing(2) },
  padded: { paddingHorizontal: 16, paddingTop: spacing(2) },
  footer: {
    gap: spacing(1),
    paddingHorizontal: 16,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background
  },
  dividedFooter: { borderColor: colors.outlineVariant }
})
