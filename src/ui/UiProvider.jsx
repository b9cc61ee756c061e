import { useMemo } from 'react'
import { StatusBar, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'

import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { createTheme } from '../styles'
import { PlatformContext } from './hooks/usePlatform'
import { OverlayHost } from './OverlayHost'

/** Provides everything that the kit's components and hooks read. */
export function UiProvider({ platform, children }) {
  const isDark = useColorScheme() === 'dark'
  const { fontScale } = useWindowDimensions()
  const theme = useMemo(() => createTheme({ isDark, fontScale }), [isDark, fontScale])

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PaperProvider theme={theme}>
              <StatusBar barStyle="light-content" />
              <OverlayHost>{children}</OverlayHost>
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
