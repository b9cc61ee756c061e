import { useTranslation } from 'react-i18next'

import { removeChannel } from '../../../store/tracker'
import { ConfirmDialog } from '../../../ui'
import { useTrackerWrite } from '../useTrackerWrite'

export function RemoveChannelDialog({ channel, onDismiss }) {
  const { t } = useTranslation()
  const [write, isWriting] = useTrackerWrite(onDismiss)

  return (
    <ConfirmDialog
      visible
      icon="delete-outline"
      title={t('tracker:removeChannel.title')}
      message={t('tracker:removeChannel.message', { name: channel.groupName })}
      confirmLabel={t('tracker:removeChannel.action')}
      isBusy={isWriting}
      onConfirm={() => write(removeChannel(channel.id))}
      onDismiss={onDismiss}
    />
  )
}
