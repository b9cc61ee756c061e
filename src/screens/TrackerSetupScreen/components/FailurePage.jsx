import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsTrackerConnected } from '../../../store/tracker'
import { Button, EmptyState, Screen } from '../../../ui'
import { describeError } from '../../../ui/tracker'
import { ConnectionNote } from './ConnectionNote'

export function FailurePage({ header, error, onRetry, onEdit }) {
  const { t } = useTranslation()
  const isConnected = useSelector(selectIsTrackerConnected)

  return (
    <Screen header={header}>
      <EmptyState icon="alert-circle" tone="error" title={t('tracker:setup.failed')} message={describeError(t, error)}>
        <ConnectionNote />
        <Button label={t('common:actions.retry')} icon="refresh" disabled={!isConnected} onPress={onRetry} />
        <Button label={t('tracker:setup.changeAnswers')} variant="text" size="medium" onPress={onEdit} />
      </EmptyState>
    </Screen>
  )
}
