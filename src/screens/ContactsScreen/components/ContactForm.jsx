import { useRef, useState } from 'react'
import { View } from 'react-native'

import { useIsFocused, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { MAX_DISPLAY_NAME_LENGTH } from '../../../protocol/names'
import { saveContact, selectContacts, validateContact } from '../../../store/contacts'
import { formatPhoneNumber } from '../../../tools/phoneNumber'
import {
  AppHeader,
  Button,
  DiscardDialog,
  EmblemCard,
  IconTile,
  InfoNote,
  Screen,
  TextField,
  useBackHandler,
  usePlatform,
  useSingleFlight,
  useStyles
} from '../../../ui'
import { PhonePreview } from './PhonePreview'
import { RemoveContactButton } from './RemoveContactButton'

/** Edits `contact`, which is new when it has no id. */
export function ContactForm({ contact, onClose }) {
  const { id } = contact
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { locale } = usePlatform()
  const phoneInputRef = useRef(null)
  const initialPhone = id ? formatPhoneNumber(contact.phone) : ''
  const [name, setName] = useState(contact.name)
  const [phone, setPhone] = useState(initialPhone)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const contacts = useSelector(selectContacts)
  const result = validateContact({ id, name, phone }, { contacts, countryCode: locale.getCountryCode() })
  const hasChanges = name !== contact.name || phone !== initialPhone

  const [submitContact, isSaving] = useSingleFlight(async () => {
    setHasSubmitted(true)
    if (result.name.error || result.phone.error) return
    await dispatch(saveContact({ id, name, phone }))
    onClose()
  })
  // While it is being written, a new contact is already in the list and would be its own duplicate.
  const nameError = hasSubmitted && !isSaving && result.name.error
  const phoneError = hasSubmitted && !isSaving && result.phone.error

  const handleBack = () => (hasChanges ? setIsConfirmingDiscard(true) : onClose())
  useBackHandler(useIsFocused(), handleBack)
  usePreventRemove(hasChanges, handleBack)

  return (
    <Screen
      padded={false}
      header={<AppHeader title={id ? t('sos:contacts.editTitle') : t('sos:contacts.newTitle')} onBack={handleBack} />}
      footer={<Button icon="check" label={t('sos:contacts.save')} isLoading={isSaving} onPress={submitContact} />}
    >
      <EmblemCard renderEmblem={(size) => <IconTile icon="card-account-phone-outline" size={size} />}>
        <TextField
          label={t('sos:contacts.name')}
          icon="account-outline"
          value={name}
          onChangeText={setName}
          error={nameError ? t(`sos:contacts.nameError.${nameError}`, { max: MAX_DISPLAY_NAME_LENGTH }) : undefined}
          maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
          autoFocus={!id}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInputRef.current.focus()}
        />
        <TextField
          ref={phoneInputRef}
          label={t('sos:contacts.phone')}
          icon="phone-outline"
          value={phone}
          onChangeText={setPhone}
          error={phoneError ? t(`sos:contacts.phoneError.${phoneError}`) : undefined}
          hint={result.phone.value ? undefined : t('sos:contacts.phoneHint')}
          inputMode="tel"
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={submitContact}
        />
      </EmblemCard>
      <View style={styles.notes}>
        {result.phone.value && !phoneError && <PhonePreview phone={result.phone.value} />}
        <InfoNote icon="lock-outline">{t('sos:contacts.privacy')}</InfoNote>
        {id && <RemoveContactButton contact={contact} onRemoved={onClose} />}
      </View>
      <DiscardDialog
        visible={isConfirmingDiscard}
        onDiscard={onClose}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  notes: { gap: spacing(2), paddingHorizontal: 16 }
})
