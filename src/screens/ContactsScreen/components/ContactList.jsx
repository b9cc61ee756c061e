import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { MAX_CONTACT_COUNT, selectContacts } from '../../../store/contacts'
import { formatPhoneNumber } from '../../../tools/phoneNumber'
import {
  AppHeader,
  Button,
  EmptyState,
  InfoNote,
  ListRow,
  MemberAvatar,
  Screen,
  SettingsSection,
  useIsCompact
} from '../../../ui'
import { SmsPreview } from './SmsPreview'

export function ContactList({ onAdd, onEdit }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const contacts = useSelector(selectContacts)
  const isFull = contacts.length >= MAX_CONTACT_COUNT
  const usage = t('sos:contacts.usage', { number: contacts.length, max: MAX_CONTACT_COUNT })

  return (
    <Screen
      header={<AppHeader title={t('sos:contacts.title')} subtitle={contacts.length > 0 ? usage : undefined} />}
      footer={!isFull && <Button icon="plus" label={t('sos:contacts.add')} onPress={onAdd} />}
    >
      {contacts.length === 0 ? (
        <EmptyState
          icon="card-account-phone-outline"
          title={t('sos:contacts.emptyTitle')}
          message={t('sos:contacts.emptyDetail', { max: MAX_CONTACT_COUNT })}
        />
      ) : (
        <>
          <SettingsSection dividerInset={isCompact ? 16 : 76}>
            {contacts.map((contact) => (
              <ListRow
                key={contact.id}
                leading={!isCompact && <MemberAvatar memberId={contact.id} name={contact.name} size={44} />}
                title={contact.name}
                description={formatPhoneNumber(contact.phone)}
                onPress={() => onEdit(contact)}
              />
            ))}
          </SettingsSection>
          {isFull && <InfoNote tone="muted">{t('sos:contacts.full')}</InfoNote>}
        </>
      )}
      <SmsPreview />
      <InfoNote icon="message-text-outline">{t('sos:contacts.howItWorks')}</InfoNote>
      <InfoNote icon="lock-outline">{t('sos:contacts.privacy')}</InfoNote>
    </Screen>
  )
}
