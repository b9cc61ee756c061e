import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { openNavigation } from '../../../tools/externalLinks'
import { Button, ButtonRow, usePlatform, useSingleFlight, useStyles } from '../../../ui'
import { ReplyButton } from './ReplyButton'

export function AlertActions({ alert, name, position }) {
  const { t } = useTranslation()
  const platform = usePlatform()
  const styles = useStyles(createStyles)
  const [navigate] = useSingleFlight(() => openNavigation(platform, position, name), {
    errorMessage: t('sos:errors.noNavigationApp')
  })

  return (
    <View style={styles.actions}>
      <ButtonRow>
        {position && (
          <Button
            variant="tonal"
            icon="navigation-variant-outline"
            label={t('sos:incoming.navigate')}
            onPress={navigate}
          />
        )}
        <ReplyButton alert={alert} name={name} quickKey="on_my_way" variant="filled" />
      </ButtonRow>
      <ReplyButton alert={alert} name={name} quickKey="called_112" variant="outlined" />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  actions: { gap: spacing(1) }
})
