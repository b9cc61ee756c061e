import { useTranslation } from 'react-i18next'

import { Button, usePlatform, useSingleFlight } from '../..'
import { openNavigation } from '../../../tools/externalLinks'

export function NavigateButton({ position, name, size = 'medium' }) {
  const { t } = useTranslation()
  const platform = usePlatform()
  const [startNavigation] = useSingleFlight(() => openNavigation(platform, position, name), {
    errorMessage: t('sos:errors.noNavigationApp')
  })

  return (
    <Button
      variant="tonal"
      size={size}
      icon="navigation-variant-outline"
      label={t('maps:position.navigate')}
      onPress={startNavigation}
    />
  )
}
