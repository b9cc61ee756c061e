import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { completeOnboarding } from '../../store/profile'
import { AppHeader, Button, Screen, SegmentedChoice, Text, useSingleFlight } from '../../ui'
import { PermissionCard } from './components/PermissionCard'
import { QuestionCard } from './components/QuestionCard'
import { usePermissionPrompt } from './usePermissionPrompt'

export function PermissionsStep({ route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { displayName } = route.params
  const [statsConsent, setStatsConsent] = useState(false)
  const location = usePermissionPrompt('location')
  const notifications = usePermissionPrompt('notifications')

  const [finishOnboarding, isFinishing] = useSingleFlight(async () => {
    // An SOS depends on both, so neither is left off merely because its card was skipped.
    for (const prompt of [location, notifications]) {
      if (prompt.isUnanswered) await prompt.showPrompt()
    }
    await dispatch(completeOnboarding({ displayName, statsConsent }))
  })

  return (
    <Screen
      header={
        <AppHeader title={t('common:onboarding.title')} subtitle={t('common:onboarding.step', { step: 2, total: 2 })} />
      }
      footer={<Button label={t('common:onboarding.finish')} isLoading={isFinishing} onPress={finishOnboarding} />}
    >
      <PermissionCard prompt={location} icon="map-marker-outline" />
      <PermissionCard prompt={notifications} icon="bell-ring-outline" />
      <QuestionCard
        icon="chart-box-outline"
        title={t('common:onboarding.statistics.title')}
        reason={t('common:onboarding.statistics.reason')}
      >
        <SegmentedChoice
          label={t('common:onboarding.statistics.title')}
          options={[
            { value: false, label: t('common:onboarding.statistics.no') },
            { value: true, label: t('common:onboarding.statistics.yes') }
          ]}
          value={statsConsent}
          onChange={setStatsConsent}
        />
      </QuestionCard>
      <Text color="onSurfaceVariant" align="center">
        {t('common:onboarding.changeLater')}
      </Text>
    </Screen>
  )
}
