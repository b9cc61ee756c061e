import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useFormat, useNow } from '..'
import { selectGroup } from '../../store/groups'
import { isSosSilent } from '../../store/sos'
import { SECOND_MS } from '../../tools/durations'
import { SosBannerRow } from './SosBannerRow'
import { useAlertPosition } from './useAlertPosition'
import { useMemberName } from './useMemberName'
import { useRelativePosition } from './useRelativePosition'

export function IncomingSosBannerRow({ alert }) {
  const { groupId, memberId } = alert
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatAge, formatDuration } = useFormat()
  const now = useNow(5 * SECOND_MS)
  const name = useMemberName(groupId, memberId)
  const groupName = useSelector((state) => selectGroup(state, groupId)?.name)
  const { position, isOld } = useAlertPosition(alert)
  const relativePosition = useRelativePosition(isOld ? null : position, now)

  const detail = isSosSilent(alert, now)
    ? t('sos:incoming.silent', { duration: formatDuration(now - alert.sentAt) })
    : `${relativePosition?.label ?? groupName} · ${formatAge(alert.sentAt, now)}`

  return (
    <SosBannerRow
      title={t('sos:banner.incoming', { name })}
      detail={detail}
      onPress={() => navigation.navigate('SosIncoming', { groupId, memberId }, { pop: true })}
    />
  )
}
