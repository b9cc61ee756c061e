import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSosAlert } from '../../store/sos'
import { AppHeader, Card, InfoNote, Screen, SectionHeading, SettingsSection } from '../../ui'
import { CallEmergencyButton, OwnPositionCard } from '../../ui/sos'
import { AlertPositionCard } from './components/AlertPositionCard'
import { BilingualText } from './components/BilingualText'
import { QuestionRow } from './components/QuestionRow'

const QUESTIONS = [
  { topic: 'position', icon: 'map-marker-outline' },
  { topic: 'event', icon: 'clock-alert-outline' },
  { topic: 'injured', icon: 'account-injury-outline' },
  { topic: 'weather', icon: 'weather-partly-cloudy' },
  { topic: 'cables', icon: 'transmission-tower' },
  { topic: 'callback', icon: 'phone-incoming-outline' }
]

/** What the 112 operator asks. With `groupId` and `memberId`, the position is that of the member's SOS. */
export function SosChecklistScreen({ route }) {
  const { groupId, memberId } = route.params ?? {}
  const { t } = useTranslation()
  const alert = useSelector((state) => selectSosAlert(state, groupId, memberId))

  return (
    <Screen
      header={<AppHeader title={t('sos:checklist.title')} subtitle={t('sos:checklist.subtitle')} />}
      footer={<CallEmergencyButton />}
    >
      <Card tone="selected">
        <SectionHeading>{t('sos:checklist.openingTitle')}</SectionHeading>
        <BilingualText titleKey="sos:checklist.opening" variant="titleLarge" />
      </Card>
      {alert ? <AlertPositionCard alert={alert} /> : <OwnPositionCard title={t('sos:position.readAloud')} />}
      <SettingsSection title={t('sos:checklist.questionsTitle')}>
        {QUESTIONS.map(({ topic, icon }) => (
          <QuestionRow key={topic} topic={topic} icon={icon} />
        ))}
      </SettingsSection>
      <InfoNote icon="phone-in-talk-outline">{t('sos:checklist.closing')}</InfoNote>
    </Screen>
  )
}
