import { useTranslation } from 'react-i18next'

import { Button } from '..'
import { useEmergencyCall } from '../hooks/useEmergencyCall'

export function CallEmergencyButton() {
  const { t } = useTranslation()
  const callEmergencyNumber = useEmergencyCall()

  return <Button variant="sos" icon="phone" label={t('sos:emergency.call')} onPress={callEmergencyNumber} />
}
