import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectTrackerStatus } from '../../../store/tracker'
import { InfoNote } from '../../../ui'

/** Says why setup cannot start yet. Renders nothing while the tracker is connected. */
export function ConnectionNote() {
  const { t } = useTranslation()
  const status = useSelector(selectTrackerStatus)
  if (status === 'connected') return null

  return (
    <InfoNote tone="radio" icon="bluetooth-connect" title={t(`tracker:status.${status}`)}>
      {t('tracker:setup.needsConnection')}
    </InfoNote>
  )
}
