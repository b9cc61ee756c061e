import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { removeContact } from '../../../store/contacts'
import { Button, ConfirmDialog, useSingleFlight } from '../../../ui'

export function RemoveContactButton({ contact, onRemoved }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const [handleRemove, isRemoving] = useSingleFlight(async () => {
    await dispatch(removeContact(contact.id))
    onRemoved()
  })

  return (
    <>
      <Button
        variant="text"
        icon="delete-outline"
        label={t('sos:contacts.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="delete-outline"
        title={t('sos:contacts.removeTitle', { name: contact.name })}
        message={t('sos:contacts.removeDetail')}
        confirmLabel={t('sos:contacts.remove')}
        isBusy={isRemoving}
        onConfirm={handleRemove}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}
