import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { QUICK_MESSAGE_ICONS } from '../../../protocol/quickMessages'
import { sendQuickMessage } from '../../../store/outbox'
import { openNavigation } from '../../../tools/externalLinks'
import { Button, ButtonRow, usePlatform, useSingleFlight, useStyles } from '../../../ui'

const SENT_VIBRATION_MS = [20]

/** Navigate, and the two replies. A reply is sent once; the list of answers then shows whether it has arrived. */
export function AlertActions({ alert, name, position }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const platform = usePlatform()
  const styles = useStyles(createStyles)
  const [navigate] = useSingleFlight(() => openNavigation(platform, position, name), {
    errorMessage: t('sos:errors.noNavigationApp')
  })
  const [sendReply] = useSingleFlight(async (quickKey) => {
    await dispatch(sendQuickMessage(alert.groupId, quickKey))
    platform.haptics.vibrate(SENT_VIBRATION_MS)
  })

  function renderReplyButton(quickKey, variant) {
    const hasReplied = alert.replies.some(
      (reply) => reply.isOwn && reply.quickKey === quickKey && reply.state !== 'failed'
    )
    return (
      <Button
        variant={variant}
        icon={QUICK_MESSAGE_ICONS[quickKey]}
        label={t(`messages:quick.${quickKey}`)}
        disabled={hasReplied}
        onPress={() => sendReply(quickKey)}
      />
    )
  }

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
        {renderReplyButton('on_my_way', 'filled')}
      </ButtonRow>
      {renderReplyButton('called_112', 'outlined')}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  actions: { gap: spacing(1) }
})
