import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useFormat } from '../..'
import { isPositionFresh, selectLocationErrorReason } from '../../../store/location'

import { PanelNote } from './PanelNote'

/** Explains why the user's own dot and the distances are missing or out of date. */
export function OwnLocationNote({ permission, ownPosition, now }) {
  const { t } = useTranslation()
  const { formatAge } = useFormat()
  const errorReason = useSelector(selectLocationErrorReason)

  if (permission.status === 'denied' || permission.status === 'blocked') {
    const action = {
      label: t('maps:location.allow'),
      accessibilityLabel: t('maps:location.allowLabel'),
      onPress: permission.status === 'blocked' ? permission.openSettings : permission.request
    }
    return <PanelNote tone="muted" icon="crosshairs-off" title={t('maps:location.denied')} action={action} />
  }
  if (ownPosition && isPositionFresh(ownPosition, now)) return null

  const isSwitchedOff = permission.status === 'unavailable' || errorReason === 'unavailable'
  return (
    <PanelNote
      tone="muted"
      icon={isSwitchedOff ? 'crosshairs-off' : 'crosshairs-question'}
      title={isSwitchedOff ? t('maps:location.switchedOff') : t('maps:location.searching')}
      detail={ownPosition && t('maps:location.old', { age: formatAge(ownPosition.at, now) })}
    />
  )
}
