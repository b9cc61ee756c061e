import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Logo } from './Logo'
import { Text } from './Text'

/** The logo and name, for the brand's green. */
export function Wordmark() {
  const { t } = useTranslation()

  return (
    <View style={styles.row}>
      <Logo size={56} />
      <Text role="heading" variant="displayLarge" color="onAppBar" allowFontScaling={false}>
        {t('common:appName')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 }
})
