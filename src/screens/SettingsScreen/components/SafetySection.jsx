import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { MAX_CONTACT_COUNT, selectContacts } from '../../../store/contacts'
import { selectHasReadinessProblem } from '../../../store/readiness'
import { ListRow, SettingsSection, Text } from '../../../ui'

export function SafetySection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contacts = useSelector(selectContacts)
  const hasReadinessProblem = useSelector(selectHasReadinessProblem)

  const contactSummary = t('common:settings.contacts.summary', {
    names: contacts.map(({ name }) => name).join(', '),
    number: contacts.length,
    max: MAX_CONTACT_COUNT
  })
  const readinessWarning = (
    <Text face="medium" color="error">
      {t('common:settings.readiness.problem')}
    </Text>
  )

  return (
    <SettingsSection title={t('common:settings.sections.safety')}>
      <ListRow
        icon="card-account-phone-outline"
        title={t('common:settings.contacts.title')}
        description={contacts.length > 0 ? contactSummary : t('common:settings.contacts.none')}
        onPress={() => navigation.navigate('Contacts')}
      />
      <ListRow
        icon={hasReadinessProblem ? 'bell-alert-outline' : 'bell-check-outline'}
        title={t('alerts:readiness.title')}
        description={hasReadinessProblem ? readinessWarning : t('common:settings.readiness.ready')}
        onPress={() => navigation.navigate('Readiness')}
      />
    </SettingsSection>
  )
}
