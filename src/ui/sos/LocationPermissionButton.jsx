import { useTranslation } from 'react-i18next'

import { Button } from '..'

/** Asks for the location permission, or opens the settings once the system no longer asks. */
export function LocationPermissionButton({ permission: { status, request, openSettings }, style }) {
  const { t } = useTranslation()
  if (status !== 'denied' && status !== 'blocked') return null

  return (
    <Button
      variant="tonal"
      size="medium"
      label={status === 'blocked' ? t('common:actions.openSettings') : t('sos:position.allow')}
      onPress={status === 'blocked' ? openSettings : request}
      style={style}
    />
  )
}
