import { useMemo } from 'react'

import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'

import { useAppTheme } from '../ui'

export const Stack = createNativeStackNavigator()

function createNavigationTheme({ colors, dark, fonts }) {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.appBar,
      text: colors.onAppBar,
      border: colors.outlineVariant,
      notification: colors.primary
    },
    fonts: { regular: fonts.regular, medium: fonts.medium, bold: fonts.bold, heavy: fonts.bold }
  }
}

/** A themed stack of the `Stack.Screen` elements in `children`. Each screen draws its own header. */
export function StackContainer({ children, ...containerProps }) {
  const theme = useAppTheme()
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
  const isMotionReduced = useReducedMotion()

  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
