import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectHasGroupRadio, selectRadioWaitReason } from '../../store/connectivity'
import { selectReach } from '../../store/messages'
import { selectHasGroupChannel } from '../../store/tracker'
import { useFormat } from '..'
import { getDeliveryStatus, getRadioObstacle } from './deliveryStatus'

function selectOwnDelivery(state, message) {
  const reach = selectReach(state, message)
  const radioObstacle = getRadioObstacle(message, {
    reach,
    hasRadioChannel: selectHasGroupChannel(state, message.groupId),
    radioWaitReason: selectHasGroupRadio(state, message.groupId) ? selectRadioWaitReason(state) : null
  })
  return { ...reach, radioObstacle }
}

/** `status` is the state of an own message, or null. `note` explains a delay, or is null. */
export function useDelivery(message) {
  const { t } = useTranslation()
  const { formatDuration } = useFormat()
  const delivery = useSelector((state) => (message.isOwn ? selectOwnDelivery(state, message) : null), shallowEqual)

  if (!message.isOwn) {
    const isLate = message.delayMs > 0
    const note = isLate ? { icon: 'history', text: t('chat:late', { delay: formatDuration(message.delayMs) }) } : null
    return { status: null, note }
  }

  const { radioObstacle, ...reach } = delivery
  return {
    status: getDeliveryStatus(t, message, reach),
    note: radioObstacle && { icon: 'access-point-off', text: t(`chat:radioObstacle.${radioObstacle}`) }
  }
}
