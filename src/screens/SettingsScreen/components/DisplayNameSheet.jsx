import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { validateDisplayName } from '../../../protocol/names'
import { setDisplayName } from '../../../store/profile'
import { BottomSheet, Button, DisplayNameField, useSingleFlight, useValidatedText } from '../../../ui'

export function DisplayNameSheet({ visible, displayName, onDismiss }) {
  const { t } = useTranslation()

  return (
    <BottomSheet visible={visible} title={t('common:settings.displayName')} onDismiss={onDismiss}>
      <DisplayNameForm initialName={displayName} onSaved={onDismiss} />
    </BottomSheet>
  )
}

function DisplayNameForm({ initialName, onSaved }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const name = useValidatedText(validateDisplayName, initialName)

  const [save, isSaving] = useSingleFlight(async (displayName) => {
    await dispatch(setDisplayName(displayName))
    onSaved()
  })
  const handleSubmit = () => name.submit(save)

  return (
    <>
      <DisplayNameField
        autoFocus
        value={name.text}
        error={name.error}
        onChangeText={name.setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('common:actions.save')} isLoading={isSaving} onPress={handleSubmit} />
    </>
  )
}
