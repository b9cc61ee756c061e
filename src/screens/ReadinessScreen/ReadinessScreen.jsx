import { useCallback, useEffect, useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { refreshReadiness, selectReadinessChecks } from '../../store/readiness'
import { AppHeader, Button, EmptyState, Screen, SettingsSection, Spinner, useStyles } from '../../ui'
import { CheckRow } from './components/CheckRow'
import { LimitsSection } from './components/LimitsSection'
import { ListeningRow } from './components/ListeningRow'
import { SummaryCard } from './components/SummaryCard'
import { TestAlarmRow } from './components/TestAlarmRow'

const SECTION_CHECKS = {
  background: ['battery', 'vendorBattery'],
  alarm: ['notifications', 'sound', 'doNotDisturb', 'focus'],
  sending: ['location', 'preciseLocation']
}

export function ReadinessScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const checks = useSelector(selectReadinessChecks)
  const [hasReadError, setHasReadError] = useState(false)

  const refreshChecks = useCallback(() => dispatch(refreshReadiness()).catch(() => setHasReadError(true)), [dispatch])
  useEffect(() => {
    refreshChecks()
  }, [refreshChecks])

  const header = <AppHeader title={t('alerts:readiness.title')} />
  if (!checks) {
    return (
      <Screen header={header} contentStyle={styles.centered}>
        {hasReadError ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title={t('alerts:readiness.error.title')}
            message={t('alerts:readiness.error.message')}
          >
            <Button label={t('common:actions.retry')} onPress={refreshChecks} />
          </EmptyState>
        ) : (
          <EmptyState icon="shield-search" title={t('alerts:readiness.checking')}>
            <Spinner size={32} />
          </EmptyState>
        )}
      </Screen>
    )
  }

  const renderChecks = (section) =>
    checks
      .filter(({ name }) => SECTION_CHECKS[section].includes(name))
      .map((check) => <CheckRow key={check.name} check={check} />)

  return (
    <Screen header={header}>
      <SummaryCard checks={checks} />
      <SettingsSection title={t('alerts:readiness.sections.background')}>
        <ListeningRow />
        {renderChecks('background')}
      </SettingsSection>
      <SettingsSection title={t('alerts:readiness.sections.alarm')}>
        {renderChecks('alarm')}
        <TestAlarmRow />
      </SettingsSection>
      <SettingsSection title={t('alerts:readiness.sections.sending')}>{renderChecks('sending')}</SettingsSection>
      <LimitsSection />
    </Screen>
  )
}

const createStyles = () => ({
  centered: { justifyContent: 'center' }
})
