import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGroupConnectivity, selectRadioWaitReason } from '../../../store/connectivity'
import { selectChatSummary } from '../../../store/messages'
import { selectOwnSosAlert, SOS_REPLY_KEYS } from '../../../store/sos'
import { InfoNote, useStyles } from '../../../ui'
import { ChecklistLink, OwnPositionCard, ReplyList } from '../../../ui/sos'
import { ActiveSosStatus } from './ActiveSosStatus'
import { CancelSosButton } from './CancelSosButton'
import { ReachCard } from './ReachCard'
import { TextContactsButton } from './TextContactsButton'
import { UnreadMessagesLink } from './UnreadMessagesLink'

export function ActiveSos({ session }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const alert = useSelector((state) => selectOwnSosAlert(state, session))
  const connectivity = useSelector((state) => selectGroupConnectivity(state, session.groupId))
  const isRadioPaused = useSelector(selectRadioWaitReason) === 'dutyCycle'
  const { lastMessage, unreadCount } = useSelector((state) => selectChatSummary(state, session.groupId))
  const hasUnreadMessage = unreadCount > 0 && !lastMessage.isOwn && lastMessage.sosCounter === null
  const hasOnlyUnreadReplies = SOS_REPLY_KEYS.includes(lastMessage?.quickKey) && unreadCount <= alert?.replies.length

  // While the SOS cannot leave, an SMS may still get through, so its button comes before the position.
  const isBlocked = !connectivity.internet && (!connectivity.radio || isRadioPaused)
  const positionCard = <OwnPositionCard title={t('sos:position.own')} isBrief />

  return (
    <>
      <ActiveSosStatus session={session} alert={alert} connectivity={connectivity} />
      {!connectivity.internet && !connectivity.radio && (
        <InfoNote tone="error" icon="cloud-off-outline" title={t('sos:active.noRouteTitle')}>
          {t('sos:active.noRouteDetail')}
        </InfoNote>
      )}
      {connectivity.radio && isRadioPaused && (
        <InfoNote tone="radio" icon="timer-sand" title={t('sos:active.dutyCycleTitle')}>
          {t('sos:active.dutyCycleDetail')}
        </InfoNote>
      )}
      {alert && <ReachCard message={alert.message} />}
      {alert && <ReplyList alert={alert} />}
      {hasUnreadMessage && !hasOnlyUnreadReplies && <UnreadMessagesLink groupId={session.groupId} />}
      {!isBlocked && positionCard}
      <View style={styles.actions}>
        <TextContactsButton />
        <CancelSosButton />
      </View>
      {isBlocked && positionCard}
      <ChecklistLink />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  actions: { gap: spacing(1) }
})
