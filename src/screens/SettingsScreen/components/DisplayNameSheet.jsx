import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { validateDisplayName } from '../../../protocol/names'
import { setDisplayName } from '../../../store/profile'
import { BottomSheet, Button, DiscardDialog, DisplayNameField, useSingleFlight, useValidatedText } from '../../../ui'

export function DisplayNameSheet({ visible, displayName, onDismiss }) {
  const { t } = useTranslation()
  // A copy of the edited text, which restores the form after "Keep editing". Null until the first edit.
  const [draft, setDraft] = useState(null)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const hasChanges = draft !== null && draft.trim() !== displayName

  function closeSheet() {
    setDraft(null)
    setIsConfirmingDiscard(false)
    onDismiss()
  }

  return (
    <>
      <BottomSheet
        visible={visible && !isConfirmingDiscard}
        title={t('common:settings.displayName')}
        onDismiss={hasChanges ? () => setIsConfirmingDiscard(true) : closeSheet}
      >
        <DisplayNameForm initialName={draft ?? displayName} onEdit={setDraft} onSaved={closeSheet} />
      </BottomSheet>
      <DiscardDialog
        visible={isConfirmingDiscard}
        onDiscard={closeSheet}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </>
  )
}

function DisplayNameForm({ initialName, onEdit, onSaved }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const name = useValidatedText(validateDisplayName, initialName)
  const [saveName, isSaving] = useSingleFlight(async (displayName) => {
    await dispatch(setDisplayName(displayName))
    onSaved()
  })
  const handleSubmit = () => name.submit(saveName)

  function handleChangeText(text) {
    name.setText(text)
    onEdit(text)
  }

  return (
    <>
      <DisplayNameField
        autoFocus
        value={name.text}
        error={name.error}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('common:actions.save')} isLoading={isSaving} onPress={handleSubmit} />
    </>
  )
}
