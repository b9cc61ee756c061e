import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { Logo } from './Logo'
import { Text } from './Text'

/** The header of screens that have nothing to go back to. */
export function BrandHeader() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <Logo size={36} />
        <Text role="heading" variant="headlineSmall" color="onAppBar" allowFontScaling={false}>
          {t('common:appName')}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  header: { backgroundColor: colors.appBar },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, height: 60, paddingHorizontal: 16 }
})
