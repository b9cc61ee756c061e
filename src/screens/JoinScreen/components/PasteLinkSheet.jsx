import { useTranslation } from 'react-i18next'

import { parseInvite } from '../../../protocol/invite'
import { BottomSheet, Button, TextField, useValidatedText } from '../../../ui'

function validateLink(text) {
  if (text.trim() === '') return { error: 'empty' }
  const { invite, error } = parseInvite(text)
  return { value: invite, error }
}

export function PasteLinkSheet({ visible, onInvite, onDismiss }) {
  const { t } = useTranslation()

  return (
    <BottomSheet visible={visible} title={t('common:join.paste')} onDismiss={onDismiss}>
      <LinkForm onInvite={onInvite} />
    </BottomSheet>
  )
}

function LinkForm({ onInvite }) {
  const { t } = useTranslation()
  const link = useValidatedText(validateLink)
  const handleSubmit = () => link.submit(onInvite)

  function getErrorText() {
    const cause = t(`common:join.errors.${link.error}`)
    return link.error === 'empty' ? cause : `${t('common:join.invalid')}. ${cause}`
  }

  return (
    <>
      <TextField
        label={t('common:join.linkLabel')}
        hint={t('common:join.linkHint')}
        icon="link-variant"
        value={link.text}
        error={link.error && getErrorText()}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
        returnKeyType="go"
        onChangeText={link.setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('common:actions.continue')} onPress={handleSubmit} />
    </>
  )
}
