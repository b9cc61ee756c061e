import { createContext, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Portal } from 'react-native-paper'

import { NoticeHost } from './NoticeHost'

export const OverlayCountContext = createContext(null)

/** Draws sheets and dialogs above `children`, and notices above both. Screen readers skip what an overlay covers. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0)
  const hasOverlay = overlayCount > 0

  return (
    <OverlayCountContext value={setOverlayCount}>
      <NoticeHost isAtTop={hasOverlay}>
        <Portal.Host>
          <View aria-hidden={hasOverlay} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </NoticeHost>
    </OverlayCountContext>
  )
}

const styles = StyleSheet.create({ content: { flex: 1 } })
