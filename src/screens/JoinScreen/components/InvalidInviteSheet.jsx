import { useTranslation } from 'react-i18next'

import { BottomSheet, Button, IconTile } from '../../../ui'
import { SheetMessage } from './SheetMessage'

/** `error` is an error code of parseInvite. */
export function InvalidInviteSheet({ error, onDismiss }) {
  const { t } = useTranslation()

  return (
    <BottomSheet visible={error !== undefined} label={t('common:join.invalid')} onDismiss={onDismiss}>
      {error && (
        <SheetMessage
          picture={<IconTile icon="qrcode-remove" tone="error" size={64} />}
          title={t('common:join.invalid')}
          message={t(`common:join.errors.${error}`)}
        >
          <Button label={t('common:actions.close')} onPress={onDismiss} />
        </SheetMessage>
      )}
    </BottomSheet>
  )
}
