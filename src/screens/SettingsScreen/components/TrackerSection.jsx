import { useState } from 'react'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectNodeCount } from '../../../store/nodes'
import { selectTracker } from '../../../store/tracker'
import { ListRow, SettingsSection } from '../../../ui'
import { UnpairDialog, useTrackerSummary } from '../../../ui/tracker'

export function TrackerSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const tracker = useSelector(selectTracker)
  const trackerSummary = useTrackerSummary()
  const nodeCount = useSelector(selectNodeCount)
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false)

  return (
    <>
      <SettingsSection title={t('common:settings.sections.tracker')}>
        <ListRow
          icon="radio-handheld"
          title={tracker ? tracker.name : t('common:settings.tracker.pair')}
          description={trackerSummary ?? t('common:settings.tracker.pairReason')}
          onPress={() => navigation.navigate('Tracker')}
        />
        <ListRow
          icon="access-point"
          title={t('maps:nodes.title')}
          description={nodeCount > 0 ? t('maps:nodes.count', { count: nodeCount }) : t('common:settings.noNodes')}
          onPress={() => navigation.navigate('NodeMap')}
        />
        {tracker && (
          <ListRow
            icon="link-variant-off"
            title={t('tracker:unpair.open')}
            onPress={() => setIsConfirmingUnpair(true)}
          />
        )}
      </SettingsSection>
      <UnpairDialog visible={isConfirmingUnpair} onDismiss={() => setIsConfirmingUnpair(false)} />
    </>
  )
}
