import { useTranslation } from 'react-i18next'

import { EMERGENCY_NUMBER, openDialer } from '../../tools/externalLinks'
import { usePlatform } from './usePlatform'
import { useSingleFlight } from './useSingleFlight'

/** Returns a function that opens the dialler with the emergency number, and shows a notice when that fails. */
export function useEmergencyCall() {
  const { t } = useTranslation()
  const platform = usePlatform()
  const [callEmergencyNumber] = useSingleFlight(() => openDialer(platform, EMERGENCY_NUMBER), {
    errorMessage: t('sos:errors.noDialer')
  })
  return callEmergencyNumber
}
