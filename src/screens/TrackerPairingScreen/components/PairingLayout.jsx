import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppHeader, Illustration, Screen, useIsCompact, useStyles } from '../../../ui'
import { PageIntro } from '../../../ui/tracker'

export function PairingLayout({ title, message, onBack, footer, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <Screen header={<AppHeader title={t('tracker:pairing.title')} onBack={onBack} />} padded={false} footer={footer}>
      {!isCompact && <Illustration name="tracker" />}
      <View style={[styles.body, isCompact && styles.compactBody]}>
        <PageIntro title={title} message={message} />
        {children}
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  body: { flexGrow: 1, gap: spacing(2), paddingHorizontal: 16 },
  compactBody: { paddingTop: spacing(2) }
})
