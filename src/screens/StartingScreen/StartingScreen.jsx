import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Logo, useStyles } from '../../ui'

/** Continues the native launch screen while the runtime opens its storage. */
export function StartingScreen() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.screen}>
      <Logo size={120} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand }
})
