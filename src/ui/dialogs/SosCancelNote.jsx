import { useTranslation } from 'react-i18next'

import { InfoNote } from '..'

/** Warns that leaving a group ends the user's SOS in it. */
export function SosCancelNote({ hasRoute }) {
  const { t } = useTranslation()

  return (
    <InfoNote tone="error" icon="alert-octagon">
      {hasRoute ? t('common:leave.cancelsSos') : t('common:leave.cancelsSosNoRoute')}
    </InfoNote>
  )
}
