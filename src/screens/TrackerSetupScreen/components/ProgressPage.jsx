import { useTranslation } from 'react-i18next'

import { SETUP_STEPS } from '../../../protocol/meshtastic/setup'
import { Icon, ListRow, Screen, SegmentedProgress, SettingsSection, Spinner } from '../../../ui'
import { PageIntro } from '../../../ui/tracker'

function getStepIndicator(index, currentIndex) {
  if (index === currentIndex) return <Spinner size={24} />
  return index < currentIndex ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="outline" />
  )
}

export function ProgressPage({ header, step }) {
  const { t } = useTranslation()
  const currentIndex = SETUP_STEPS.indexOf(step)

  return (
    <Screen header={header}>
      <SegmentedProgress count={currentIndex + 1} total={SETUP_STEPS.length} label={t(`tracker:setupSteps.${step}`)} />
      <PageIntro
        variant="headlineMedium"
        title={t('tracker:setup.running.title')}
        message={t('tracker:setup.running.message')}
      />
      <SettingsSection>
        {SETUP_STEPS.map((name, index) => (
          <ListRow
            key={name}
            aria-busy={index === currentIndex}
            leading={getStepIndicator(index, currentIndex)}
            title={t(`tracker:setupSteps.${name}`)}
            description={t(`tracker:setupStepDetails.${name}`)}
          />
        ))}
      </SettingsSection>
    </Screen>
  )
}
