import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { cancelSos } from '../../../store/sos'
import { Button, ConfirmDialog, useSingleFlight } from '../../../ui'

export function CancelSosButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const [sendCancel] = useSingleFlight(() => dispatch(cancelSos()))

  return (
    <>
      <Button variant="outlined" icon="close" label={t('sos:active.cancel')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        icon="alert-octagon"
        iconTone="sos"
        title={t('sos:active.cancelTitle')}
        message={t('sos:active.cancelDetail')}
        confirmLabel={t('sos:active.cancel')}
        cancelLabel={t('sos:active.keepSending')}
        emphasis="cancel"
        onConfirm={sendCancel}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}
