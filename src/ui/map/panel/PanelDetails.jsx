import { ScrollView } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppTheme } from '../../../styles'

export function PanelDetails({ children }) {
  const { spacing } = useAppTheme()
  const insets = useSafeAreaInsets()

  return (
    <ScrollView
      contentContainerStyle={{
        gap: spacing(1.5),
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom: insets.bottom + 12
      }}
    >
      {children}
    </ScrollView>
  )
}
