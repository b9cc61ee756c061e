import { useTranslation } from 'react-i18next'

import { MAX_DISPLAY_NAME_LENGTH } from '../protocol/names'
import { TextField } from './TextField'

/** `error` is the error code of validateDisplayName, or null. */
export function DisplayNameField({ error, ...fieldProps }) {
  const { t } = useTranslation()

  return (
    <TextField
      label={t('common:displayName.label')}
      placeholder={t('common:displayName.placeholder')}
      icon="account-outline"
      error={error && t(`common:displayName.errors.${error}`, { max: MAX_DISPLAY_NAME_LENGTH })}
      maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  )
}
