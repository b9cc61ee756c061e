import { useTranslation } from 'react-i18next'

import { Button, usePlatform, useSingleFlight } from '..'
import { EMERGENCY_NUMBER, openDialer } from '../../tools/externalLinks'

export function CallEmergencyButton() {
  const { t } = useTranslation()
  const platform = usePlatform()
  const [callEmergencyNumber] = useSingleFlight(() => openDialer(platform, EMERGENCY_NUMBER), {
    errorMessage: t('sos:errors.noDialer')
  })

  return <Button variant="sos" icon="phone" label={t('sos:emergency.call')} onPress={callEmergencyNumber} />
}
