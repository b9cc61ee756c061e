import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectNeedsSetup, selectTracker, selectTrackerStatus } from '../../store/tracker'

/** One line such as "Connected · Battery 82%", or null without a paired tracker. */
export function useTrackerSummary() {
  const { t } = useTranslation()
  const tracker = useSelector(selectTracker)
  const status = useSelector(selectTrackerStatus)
  const needsSetup = useSelector(selectNeedsSetup)
  if (!tracker) return null

  const statusText = t(`tracker:status.${status}`)
  if (status !== 'connected') return statusText
  if (needsSetup) return `${statusText} · ${t('tracker:summary.needsSetup')}`
  if (tracker.battery === null) return statusText
  return `${statusText} · ${t('tracker:summary.battery', { percent: tracker.battery })}`
}
