import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsTrackerConnected } from '../../../store/tracker'
import { Button, InfoNote } from '../../../ui'
import { describeError, IllustratedScreen } from '../../../ui/tracker'
import { ConnectionNote } from './ConnectionNote'

export function FailurePage({ header, error, onRetry, onEdit }) {
  const { t } = useTranslation()
  const isConnected = useSelector(selectIsTrackerConnected)

  const actions = (
    <>
      <Button label={t('common:actions.retry')} icon="refresh" disabled={!isConnected} onPress={onRetry} />
      <Button label={t('tracker:setup.changeAnswers')} variant="text" size="medium" onPress={onEdit} />
    </>
  )

  return (
    <IllustratedScreen header={header} title={t('tracker:setup.failed')} actions={actions}>
      <InfoNote tone="error" icon="alert-circle">
        {describeError(t, error)}
      </InfoNote>
      <ConnectionNote />
    </IllustratedScreen>
  )
}
