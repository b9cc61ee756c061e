import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGroupConnectivity } from '../../../store/connectivity'
import { selectHasGroupChannel } from '../../../store/tracker'
import { useFormat } from '../../../ui'
import { getComposerNotice } from '../getComposerNotice'
import { ComposerStrip } from './ComposerStrip'

const APPEARANCES = {
  radio: { tone: 'radio', icon: 'access-point', unit: 'bytes' },
  awaitingRoute: { tone: 'muted', icon: 'clock-outline', unit: 'bytes' },
  internetOnly: { tone: 'radio', icon: 'access-point-off', unit: 'bytes' },
  awaitingInternet: { tone: 'error', icon: 'access-point-off', unit: 'bytes' },
  nearLimit: { tone: 'muted', icon: 'text-long', unit: 'characters' },
  overLimit: { tone: 'error', icon: 'alert-circle', unit: 'characters' }
}

/** The byte counter for radio, and the character counter near the limit of a message. */
export function LengthNotice({ groupId, text }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormat()
  const { internet, radio } = useSelector((state) => selectGroupConnectivity(state, groupId))
  const hasRadioChannel = useSelector((state) => selectHasGroupChannel(state, groupId))

  const notice = getComposerNotice(text, { hasInternet: internet, hasRadio: radio, hasRadioChannel })
  if (!notice) return null

  const { tone, icon, unit } = APPEARANCES[notice.kind]
  return (
    <ComposerStrip
      tone={tone}
      icon={icon}
      text={t(`chat:composer.notice.${notice.kind}`)}
      counter={t(`chat:composer.counter.${unit}`, {
        used: formatNumber(notice.count),
        limit: formatNumber(notice.limit)
      })}
    />
  )
}
