import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { selectAppStatus } from '../../store/app'
import { Button, FailureLayout, useNotice, useSingleFlight } from '../../ui'
import { DeleteDataDialog } from '../../ui/dialogs'

export function StorageFailureScreen({ onRetry }) {
  const { t } = useTranslation()
  const store = useStore()
  const showNotice = useNotice()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  const [retryStartup, isRetrying] = useSingleFlight(async () => {
    await onRetry()
    if (selectAppStatus(store.getState()) === 'storageFailure') showNotice(t('common:failure.storage.stillFailing'))
  })

  return (
    <FailureLayout
      icon="database-alert-outline"
      title={t('common:failure.storage.title')}
      message={t('common:failure.storage.message')}
    >
      <Button icon="refresh" label={t('common:actions.retry')} isLoading={isRetrying} onPress={retryStartup} />
      <Button
        variant="text"
        size="medium"
        label={t('common:deleteData.action')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <DeleteDataDialog visible={isConfirmingDeletion} onDismiss={() => setIsConfirmingDeletion(false)} />
    </FailureLayout>
  )
}
