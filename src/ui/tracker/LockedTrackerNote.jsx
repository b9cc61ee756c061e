import { useTranslation } from 'react-i18next'

import { InfoNote } from '..'

/** Explains why the app cannot write to a managed or licensed tracker. Renders nothing for any other. */
export function LockedTrackerNote({ tracker: { isLicensed, isManaged } }) {
  const { t } = useTranslation()
  if (!isManaged && !isLicensed) return null

  return (
    <InfoNote
      tone="radio"
      icon="lock-outline"
      title={t(isManaged ? 'tracker:locked.managed' : 'tracker:locked.licensed')}
    >
      {t(isManaged ? 'tracker:errors.managed' : 'tracker:errors.licensed')}
    </InfoNote>
  )
}
