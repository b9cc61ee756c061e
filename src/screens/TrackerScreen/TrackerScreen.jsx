import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsTrackerConnected, selectTracker, selectTrackerStatus } from '../../store/tracker'
import { AppHeader, ListRow, Screen, SettingsSection, useStyles } from '../../ui'
import { ChannelsSection, LockedTrackerNote, NetworkSection, UnpairDialog } from '../../ui/tracker'
import { GroupsSection } from './components/GroupsSection'
import { PositionSection } from './components/PositionSection'
import { RemoveChannelDialog } from './components/RemoveChannelDialog'
import { StatusCard } from './components/StatusCard'
import { TrackerWarnings } from './components/TrackerWarnings'

export function TrackerScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isFocused = useIsFocused()
  const tracker = useSelector(selectTracker)
  const status = useSelector(selectTrackerStatus)
  const isConnected = useSelector(selectIsTrackerConnected)
  const [wasPaired] = useState(tracker !== null)
  const [isUnpairing, setIsUnpairing] = useState(false)
  const [channelToRemove, setChannelToRemove] = useState(null)

  useEffect(() => {
    if (!isFocused || tracker) return
    if (wasPaired) navigation.goBack()
    else navigation.replace('TrackerPairing')
  }, [isFocused, navigation, tracker, wasPaired])

  const header = <AppHeader title={t('tracker:title')} />
  if (!tracker) return <Screen header={header} />

  const canSetUp = !tracker.isManaged && !tracker.isLicensed && status !== 'configuring'

  return (
    <Screen header={header} padded={false}>
      <StatusCard tracker={tracker} status={status} />
      <View style={styles.body}>
        <LockedTrackerNote tracker={tracker} />
        {status !== 'configuring' && <TrackerWarnings tracker={tracker} canSetUp={canSetUp} />}
        <GroupsSection />
        <PositionSection tracker={tracker} />
        <NetworkSection region={tracker.region} preset={tracker.preset}>
          <ListRow
            icon="access-point"
            title={t('maps:nodes.title')}
            description={t('tracker:nodes.description')}
            label={t('maps:nodes.title')}
            onPress={() => navigation.navigate('NodeMap')}
          />
        </NetworkSection>
        <ChannelsSection onRemove={isConnected && !tracker.isManaged ? setChannelToRemove : undefined} />
        <SettingsSection title={t('tracker:device.title')}>
          {tracker.firmwareVersion && (
            <ListRow icon="chip" title={t('tracker:device.firmware')} description={tracker.firmwareVersion} />
          )}
          {canSetUp && (
            <ListRow
              icon="tune-variant"
              title={t('tracker:setup.open')}
              description={t(tracker.configuredByApp ? 'tracker:device.setUpByApp' : 'tracker:device.ownSetup')}
              label={t('tracker:setup.open')}
              onPress={() => navigation.navigate('TrackerSetup')}
            />
          )}
          <ListRow
            icon="link-variant-off"
            title={t('tracker:unpair.open')}
            label={t('tracker:unpair.open')}
            onPress={() => setIsUnpairing(true)}
          />
        </SettingsSection>
      </View>
      {channelToRemove && <RemoveChannelDialog channel={channelToRemove} onDismiss={() => setChannelToRemove(null)} />}
      <UnpairDialog visible={isUnpairing} onDismiss={() => setIsUnpairing(false)} />
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  body: { gap: spacing(2), paddingHorizontal: 16 }
})
