import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getOwnerNames } from '../../../protocol/meshtastic/setup'
import { validateDisplayName } from '../../../protocol/names'
import { selectSetupPositionGroup, selectTracker } from '../../../store/tracker'
import { DisplayNameField, InfoNote } from '../../../ui'

export function NameQuestion({ name, onChange }) {
  const { t } = useTranslation()
  const positionGroup = useSelector(selectSetupPositionGroup)
  const isMapReportingEnabled = useSelector((state) => selectTracker(state)?.isMapReportingEnabled)
  const { value, error } = validateDisplayName(name)

  return (
    <>
      <DisplayNameField
        label={t('tracker:setup.nameLabel')}
        value={name}
        onChangeText={onChange}
        error={error}
        hint={error ? undefined : t('tracker:setup.namePreview', getOwnerNames(value))}
      />
      {isMapReportingEnabled ? (
        <InfoNote tone="radio" icon="eye-outline">
          {t('tracker:notes.publicPosition.map')}
        </InfoNote>
      ) : (
        <InfoNote icon="lock-outline">
          {positionGroup
            ? t('tracker:setup.positionsToGroup', { name: positionGroup.name })
            : t('tracker:setup.positionsPrivate')}
        </InfoNote>
      )}
    </>
  )
}
