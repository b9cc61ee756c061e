import { useState } from 'react'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectContacts, textContacts } from '../../../store/contacts'
import { Button, Card, Text, useSingleFlight, useStyles } from '../../../ui'

/** Opens the SMS composer for the emergency contacts, or the contact list while it is empty. */
export function TextContactsButton({ isCancellation = false }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const contacts = useSelector(selectContacts)
  const [hasOpenedComposer, setHasOpenedComposer] = useState(false)
  const [openComposer] = useSingleFlight((recipients) => dispatch(textContacts(recipients, { isCancellation })), {
    errorMessage: t('sos:errors.noSmsApp')
  })

  function handlePress() {
    if (contacts.length === 0) {
      navigation.navigate('Contacts')
    } else {
      setHasOpenedComposer(true)
      openComposer(contacts)
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="message-text-outline"
        label={isCancellation ? t('sos:cancelled.textContacts') : t('sos:sms.open')}
        onPress={handlePress}
      />
      {hasOpenedComposer && (
        <Card style={styles.card}>
          <Text face="medium">{t('sos:sms.sendHint')}</Text>
          {contacts.length > 1 && <Text color="onSurfaceVariant">{t('sos:sms.individualHint')}</Text>}
          {contacts.length > 1 &&
            contacts.map((contact) => (
              <Button
                key={contact.id}
                variant="outlined"
                size="medium"
                label={t('sos:sms.openIndividual', { name: contact.name })}
                onPress={() => openComposer([contact])}
              />
            ))}
        </Card>
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing(1) }
})
