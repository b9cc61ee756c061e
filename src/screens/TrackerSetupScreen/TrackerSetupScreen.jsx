import { useEffect, useState } from 'react'

import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { DEFAULT_REGION, SETUP_REGIONS } from '../../protocol/meshtastic/regions'
import { SETUP_STEPS } from '../../protocol/meshtastic/setup'
import { validateDisplayName } from '../../protocol/names'
import { selectGroups } from '../../store/groups'
import { selectProfile } from '../../store/profile'
import { selectSetupStep, selectTracker, setUpTracker } from '../../store/tracker'
import { AppHeader, Button, DiscardGuard, useSingleFlight } from '../../ui'
import { IllustratedScreen, LockedTrackerNote } from '../../ui/tracker'
import { FailurePage } from './components/FailurePage'
import { ProgressPage } from './components/ProgressPage'
import { QuestionsPage } from './components/QuestionsPage'
import { SuccessPage } from './components/SuccessPage'

const isSetupRegion = (name) => SETUP_REGIONS.some((region) => region.name === name)

export function TrackerSetupScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const tracker = useSelector(selectTracker)
  const groups = useSelector(selectGroups)
  const { displayName } = useSelector(selectProfile)
  const runningStep = useSelector(selectSetupStep)
  const [initialAnswers] = useState({
    region: [tracker, ...groups].map((holder) => holder?.region).find(isSetupRegion) ?? DEFAULT_REGION,
    style: tracker?.style ?? 'walking',
    name: tracker?.configuredByApp ? (tracker.ownerName ?? displayName) : displayName
  })
  const [answers, setAnswers] = useState(initialAnswers)
  // Null while the questions show; then { status: 'running' | 'succeeded' | 'failed', error }.
  const [run, setRun] = useState(null)

  const [startSetup] = useSingleFlight(runSetup)

  useEffect(() => {
    if (isFocused && !tracker) navigation.goBack()
  }, [isFocused, navigation, tracker])
  if (!tracker) return null

  async function runSetup() {
    setRun({ status: 'running' })
    try {
      await dispatch(setUpTracker({ ...answers, name: validateDisplayName(answers.name).value }))
      setRun({ status: 'succeeded' })
    } catch (error) {
      setRun({ status: 'failed', error })
    }
  }

  const headerProps = { title: t('tracker:setup.title'), subtitle: tracker.name }
  const header = <AppHeader {...headerProps} />
  const discardGuard = <DiscardGuard hasChanges={!shallowEqual(answers, initialAnswers)} />
  const closeSetup = () => navigation.popTo('Tracker')

  if (run?.status === 'succeeded') return <SuccessPage header={header} tracker={tracker} onDone={closeSetup} />
  if (run?.status === 'failed') {
    return (
      <>
        <FailurePage header={header} error={run.error} onRetry={startSetup} onEdit={() => setRun(null)} />
        {discardGuard}
      </>
    )
  }
  if (run || runningStep) return <ProgressPage header={header} step={runningStep ?? SETUP_STEPS[0]} />
  if (tracker.isManaged || tracker.isLicensed) {
    return (
      <IllustratedScreen
        header={header}
        title={t('tracker:setup.unavailable')}
        actions={<Button label={t('common:actions.close')} onPress={closeSetup} />}
      >
        <LockedTrackerNote tracker={tracker} />
      </IllustratedScreen>
    )
  }
  return (
    <>
      <QuestionsPage
        headerProps={headerProps}
        answers={answers}
        onChange={(changes) => setAnswers({ ...answers, ...changes })}
        onSubmit={startSetup}
      />
      {discardGuard}
    </>
  )
}
