import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { ConfirmDialog, useNotice, useSingleFlight } from '..'
import { selectIsTrackerConnected, selectTrackerChannels, unpairTracker } from '../../store/tracker'

const selectHasAppChannels = (state) => selectTrackerChannels(state).some(({ isWrittenByApp }) => isWrittenByApp)

export function UnpairDialog({ visible, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const showNotice = useNotice()
  const isConnected = useSelector(selectIsTrackerConnected)
  const hasAppChannels = useSelector(selectHasAppChannels)

  const [handleUnpair, isUnpairing] = useSingleFlight(async () => {
    const { areChannelsCleared } = await dispatch(unpairTracker())
    onDismiss()
    showNotice(t(areChannelsCleared || !hasAppChannels ? 'tracker:unpair.done' : 'tracker:unpair.doneWithChannels'))
  })
  const channelsMessage = t(isConnected ? 'tracker:unpair.clearsChannels' : 'tracker:unpair.keepsChannels')

  return (
    <ConfirmDialog
      visible={visible}
      icon="link-variant-off"
      title={t('tracker:unpair.title')}
      message={hasAppChannels ? `${t('tracker:unpair.message')} ${channelsMessage}` : t('tracker:unpair.message')}
      confirmLabel={t('tracker:unpair.action')}
      emphasis="cancel"
      isBusy={isUnpairing}
      onConfirm={handleUnpair}
      onDismiss={onDismiss}
    />
  )
}
