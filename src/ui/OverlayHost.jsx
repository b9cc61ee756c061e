import { createContext, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Portal } from 'react-native-paper'

export const OverlayCountContext = createContext(null)

/** Draws sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0)

  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  )
}

const styles = StyleSheet.create({ content: { flex: 1 } })
