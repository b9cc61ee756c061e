import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getOwnerNames } from '../../../protocol/meshtastic/setup'
import { MAX_DISPLAY_NAME_LENGTH, validateDisplayName } from '../../../protocol/names'
import { selectSetupPositionGroup } from '../../../store/tracker'
import { InfoNote, TextField } from '../../../ui'

export function NameQuestion({ name, onChange }) {
  const { t } = useTranslation()
  const positionGroup = useSelector(selectSetupPositionGroup)
  const { value, error } = validateDisplayName(name)

  return (
    <>
      <TextField
        label={t('tracker:setup.nameLabel')}
        icon="account-outline"
        value={name}
        onChangeText={onChange}
        maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
        error={error && t(`tracker:nameErrors.${error}`, { max: MAX_DISPLAY_NAME_LENGTH })}
        hint={!error && t('tracker:setup.namePreview', getOwnerNames(value))}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <InfoNote icon="lock-outline">
        {positionGroup
          ? t('tracker:setup.positionsToGroup', { name: positionGroup.name })
          : t('tracker:setup.positionsPrivate')}
      </InfoNote>
    </>
  )
}
