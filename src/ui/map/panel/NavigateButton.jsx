import { useTranslation } from 'react-i18next'

import { Button, usePlatform, useSingleFlight } from '../..'
import { openNavigation } from '../../../tools/externalLinks'

export function NavigateButton({ position, name }) {
  const { t } = useTranslation()
  const platform = usePlatform()
  const [navigate] = useSingleFlight(() => openNavigation(platform, position, name), {
    errorMessage: t('sos:errors.noNavigationApp')
  })

  return (
    <Button
      variant="tonal"
      size="medium"
      icon="navigation-variant-outline"
      label={t('maps:position.navigate')}
      onPress={navigate}
    />
  )
}
