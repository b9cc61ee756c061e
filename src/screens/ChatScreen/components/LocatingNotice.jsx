import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsLocating } from '../../../store/location'
import { ComposerStrip } from './ComposerStrip'

export function LocatingNotice({ groupId }) {
  const { t } = useTranslation()
  const isLocating = useSelector((state) => selectIsLocating(state, groupId))

  return isLocating ? <ComposerStrip tone="muted" icon="crosshairs-gps" text={t('chat:composer.locating')} /> : null
}
