import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { InfoNote, useFormat } from '../..'
import { isPositionFresh, selectLocationErrorReason } from '../../../store/location'

const NOTE_STYLE = { marginHorizontal: 16, marginVertical: 4 }

/** Explains why the user's own dot and the distances are missing or out of date. `permission` comes from usePermission. */
export function OwnLocationNote({ permission, ownPosition, now }) {
  const { t } = useTranslation()
  const { formatAge } = useFormat()
  const errorReason = useSelector(selectLocationErrorReason)
  const noteProps = { tone: 'muted', icon: 'crosshairs-off', style: NOTE_STYLE }

  if (permission.status === 'denied' || permission.status === 'blocked') {
    const action =
      permission.status === 'denied'
        ? { label: t('maps:location.allow'), onPress: permission.request }
        : { label: t('common:actions.openSettings'), onPress: permission.openSettings }
    return (
      <InfoNote {...noteProps} action={action}>
        {t('maps:location.denied')}
      </InfoNote>
    )
  }
  if (permission.status === 'unavailable' || errorReason === 'unavailable') {
    return <InfoNote {...noteProps}>{t('maps:location.switchedOff')}</InfoNote>
  }
  if (permission.status === 'granted' && !(ownPosition && isPositionFresh(ownPosition, now))) {
    return (
      <InfoNote {...noteProps} icon="crosshairs-question">
        {ownPosition ? t('maps:location.old', { age: formatAge(ownPosition.at, now) }) : t('maps:location.searching')}
      </InfoNote>
    )
  }
  return null
}
