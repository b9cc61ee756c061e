import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGroups } from '../../../store/groups'
import { selectHasGroupChannel, selectPositionChannel, selectTrackerChannels } from '../../../store/tracker'
import { Button, EmblemCard, IconTile, InfoNote, ListRow, Screen, SettingsSection, Text, useStyles } from '../../../ui'
import { describeChannel, describeRegion } from '../../../ui/tracker'

const selectHasGroupWithoutSlot = (state) => selectGroups(state).some(({ id }) => !selectHasGroupChannel(state, id))

export function SuccessPage({ header, tracker, onDone }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const channels = useSelector(selectTrackerChannels)
  const positionChannel = useSelector(selectPositionChannel)
  const hasGroupWithoutSlot = useSelector(selectHasGroupWithoutSlot)
  const groupNames = channels.filter(({ groupId }) => groupId).map(({ groupName }) => groupName)

  return (
    <Screen header={header} padded={false} footer={<Button label={t('common:actions.done')} onPress={onDone} />}>
      <EmblemCard renderEmblem={(size) => <IconTile icon="check-bold" size={size} />}>
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="headlineSmall" align="center">
            {t('tracker:setup.succeeded.title')}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {t('tracker:setup.succeeded.message')}
          </Text>
        </View>
      </EmblemCard>
      <View style={styles.body}>
        {hasGroupWithoutSlot && (
          <InfoNote tone="radio" icon="access-point-off">
            {t('tracker:setup.succeeded.slotsFull')}
          </InfoNote>
        )}
        <SettingsSection>
          <ListRow icon="earth" title={t('tracker:network.region')} description={describeRegion(t, tracker.region)} />
          <ListRow icon="account-outline" title={t('tracker:setup.nameLabel')} description={tracker.ownerName} />
          <ListRow
            icon="account-group-outline"
            title={t('tracker:groups.title')}
            description={groupNames.join(', ') || t('tracker:groups.addedLater')}
          />
          <ListRow
            icon="map-marker-outline"
            title={t('tracker:positions.row')}
            description={positionChannel ? describeChannel(t, positionChannel) : t('tracker:positions.nobody')}
          />
        </SettingsSection>
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  texts: { gap: spacing(0.5) },
  body: { gap: spacing(2), paddingHorizontal: 16 }
})
