import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { describeMessage } from '../../i18n'
import { isSosSilent } from '../../store/sos'
import { HOUR_MS, SECOND_MS } from '../../tools/durations'
import { Text, useFormat, useNow } from '..'
import { Bubble } from './Bubble'
import { formatWrappableCoordinates } from './coordinates'
import { Headline } from './Headline'
import { IconLine } from './IconLine'

const ACTIVE_REFRESH_INTERVAL_MS = 5 * SECOND_MS

function getSessionState(t, format, message, now) {
  const { sos, position, isOwn } = message
  if (sos.isCancelled) return { icon: 'close-octagon-outline', text: t('chat:sos.cancelled') }
  if (!isOwn && isSosSilent(sos, now)) {
    const duration = format.formatDuration(now - sos.updatedAt)
    return { icon: 'clock-alert-outline', text: t('sos:incoming.silent', { duration }) }
  }
  if (!position) return null
  return { icon: 'crosshairs-gps', text: t('chat:sos.positionAge', { age: format.formatAge(position.at, now) }) }
}

/** One card for a whole SOS session. While the session is active, a tap opens its SOS screen. */
export function SosBubble(props) {
  const { message } = props
  const { groupId, senderId, position, isOwn } = message
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const isActive = !message.sos.isCancelled
  const now = useNow(isActive ? ACTIVE_REFRESH_INTERVAL_MS : HOUR_MS)

  const color = isActive ? 'onSosContainer' : 'onSurfaceVariant'
  const title = describeMessage(t, message)
  const coordinates = position ? formatWrappableCoordinates(position, t) : t('chat:location.noPosition')
  const sessionState = getSessionState(t, format, message, now)
  const openSos = {
    name: 'openSos',
    label: t('chat:sos.open'),
    run: () =>
      isOwn
        ? navigation.navigate('Sos', { groupId })
        : navigation.navigate('SosIncoming', { groupId, memberId: senderId })
  }

  return (
    <Bubble
      {...props}
      description={[title, coordinates, sessionState?.text].filter(Boolean).join(', ')}
      isAlert={isActive}
      primaryAction={isActive ? openSos : undefined}
    >
      <Headline
        icon={isActive ? 'alert-octagon' : 'alert-octagon-outline'}
        iconColor={isActive ? 'sosText' : color}
        text={title}
        color={color}
        face="slabBold"
      />
      <Text variant="bodyLarge" color={color}>
        {coordinates}
      </Text>
      {sessionState && <IconLine icon={sessionState.icon} text={sessionState.text} color={color} face="medium" />}
    </Bubble>
  )
}
