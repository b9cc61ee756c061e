import { useTranslation } from 'react-i18next'

import { Button, FailureLayout } from '../../ui'

/** The error boundary's fallback. The runtime lives outside React, so a render error loses no data. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()

  return (
    <FailureLayout
      icon="alert-circle-outline"
      title={t('common:failure.crash.title')}
      message={t('common:failure.crash.message')}
    >
      <Button label={t('common:failure.crash.action')} onPress={() => resetErrorBoundary()} />
    </FailureLayout>
  )
}
