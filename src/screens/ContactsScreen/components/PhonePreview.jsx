import { useTranslation } from 'react-i18next'

import { formatPhoneNumber } from '../../../tools/phoneNumber'
import { Card, Text } from '../../../ui'

/** The E.164 number that will be saved, so that the user can catch a wrongly assumed country. */
export function PhonePreview({ phone }) {
  const { t } = useTranslation()

  return (
    <Card tone="selected" accessible aria-live="polite">
      <Text variant="labelMedium" color="onPrimaryContainer">
        {t('sos:contacts.preview')}
      </Text>
      <Text variant="headlineSmall" face="bold" color="onPrimaryContainer" maxFontSizeMultiplier={1.15}>
        {formatPhoneNumber(phone)}
      </Text>
      <Text variant="bodySmall" color="onPrimaryContainer">
        {t('sos:contacts.previewHint')}
      </Text>
    </Card>
  )
}
