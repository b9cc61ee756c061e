import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { describeMessage } from '../../../i18n'
import { cancelMessage } from '../../../store/outbox'
import { formatDecimalDegrees } from '../../../tools/externalLinks'
import { Button, ButtonRow, useNotice, usePlatform, useSingleFlight } from '../../../ui'

export function MessageActions({ message, onRetry, onDone }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clipboard } = usePlatform()
  const showNotice = useNotice()
  const { position } = message
  const hasFailed = message.state === 'failed'

  function handleCopy() {
    clipboard.setText(position ? formatDecimalDegrees(position) : describeMessage(t, message))
    onDone()
    showNotice(t('chat:details.copied'))
  }

  function handleRetry() {
    onRetry(message.id)
    onDone()
  }

  const [handleCancel] = useSingleFlight(async () => {
    const isCancelled = await dispatch(cancelMessage(message.id))
    if (isCancelled) onDone()
    showNotice(isCancelled ? t('chat:details.cancelled') : t('chat:details.tooLateToCancel'))
  })

  return (
    <ButtonRow>
      {hasFailed && <Button size="medium" icon="refresh" label={t('chat:details.retry')} onPress={handleRetry} />}
      <Button
        size="medium"
        variant="outlined"
        icon="content-copy"
        label={position ? t('chat:details.copyCoordinates') : t('chat:details.copyText')}
        onPress={handleCopy}
      />
      {message.isCancellable && (
        <Button
          size="medium"
          variant="outlined"
          icon={hasFailed ? 'delete-outline' : 'close'}
          label={hasFailed ? t('chat:details.delete') : t('chat:details.cancel')}
          onPress={handleCancel}
        />
      )}
    </ButtonRow>
  )
}
