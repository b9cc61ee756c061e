import { useTranslation } from 'react-i18next'

import { BrandHeader } from './BrandHeader'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { useEmergencyCall } from './hooks/useEmergencyCall'
import { Screen } from './Screen'

/** A screen that replaces the whole app. The SOS screen is out of reach then, so it offers the emergency call. */
export function FailureLayout({ icon, title, message, children }) {
  const { t } = useTranslation()
  const callEmergencyNumber = useEmergencyCall()

  return (
    <Screen
      header={<BrandHeader />}
      padded={false}
      footer={
        <Button
          variant="outlined"
          size="medium"
          icon="phone"
          label={t('common:failure.emergency')}
          onPress={callEmergencyNumber}
        />
      }
    >
      <EmptyState icon={icon} tone="error" title={title} message={message}>
        {children}
      </EmptyState>
    </Screen>
  )
}
