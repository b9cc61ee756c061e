import { useCallback, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { NoticeContext } from './hooks/useNotice'

const NOTICE_DURATION_MS = 5000
// Clears a footer button, the tool bar or the composer.
const BOTTOM_CLEARANCE = 72

/** `isAtTop` keeps the notice clear of an open sheet or dialog. */
export function NoticeHost({ isAtTop, children }) {
  const insets = useSafeAreaInsets()
  const styles = useStyles(createStyles)
  const [notice, setNotice] = useState({ id: 0, text: '', isVisible: false })

  const showNotice = useCallback((text) => {
    setNotice(({ id }) => ({ id: id + 1, text, isVisible: true }))
    AccessibilityInfo.announceForAccessibility(text)
  }, [])

  return (
    <NoticeContext value={showNotice}>
      {children}
      <KeyboardStickyView enabled={!isAtTop} pointerEvents="box-none" style={styles.layer}>
        <Snackbar
          key={notice.id}
          visible={notice.isVisible}

          duration={NOTICE_DURATION_MS}
          onDismiss={() => setNotice((current) => ({ ...current, isVisible: false }))}
          accessibilityLiveRegion="none"
          wrapperStyle={isAtTop ? { top: insets.top, bottom: 'auto' } : styles.wrapper}
          style={styles.snackbar}
        >
          {notice.text}
        </Snackbar>
      </KeyboardStickyView>
    </NoticeContext>
  )
}

const createStyles = ({ radii }) => ({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  wrapper: { bottom: BOTTOM_CLEARANCE },
  snackbar: { marginHorizontal: 16, borderRadius: radii.input }
})
