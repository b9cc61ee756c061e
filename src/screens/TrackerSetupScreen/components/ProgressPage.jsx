import { useTranslation } from 'react-i18next'

import { SETUP_STEPS } from '../../../protocol/meshtastic/setup'
import { Icon, ListRow, SegmentedProgress, SettingsSection, Spinner, useIsCompact } from '../../../ui'
import { IllustratedScreen } from '../../../ui/tracker'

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
  const isCompact = useIsCompact()
  const currentIndex = SETUP_STEPS.indexOf(step)

  return (
    <IllustratedScreen
      header={header}
      title={t('tracker:setup.running.title')}
      message={t('tracker:setup.running.message')}
    >
      <SegmentedProgress count={currentIndex + 1} total={SETUP_STEPS.length} label={t(`tracker:setupSteps.${step}`)} />
      <SettingsSection>
        {SETUP_STEPS.map((name, index) => (
          <ListRow
            key={name}
            aria-busy={index === currentIndex}
            leading={getStepIndicator(index, currentIndex)}
            title={t(`tracker:setupSteps.${name}`)}
            description={!isCompact && t(`tracker:setupStepDetails.${name}`)}
          />
        ))}
      </SettingsSection>
    </IllustratedScreen>
  )
}
