import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from './ConfirmDialog'

export function DiscardDialog({ visible, onDiscard, onDismiss }) {
  const { t } = useTranslation()

  return (
    <ConfirmDialog
      visible={visible}
      icon="pencil-off-outline"
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      confirmLabel={t('common:discard.confirm')}
      cancelLabel={t('common:discard.keepEditing')}
      emphasis="cancel"
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  )
}
