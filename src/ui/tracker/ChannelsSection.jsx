import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { IconButton, ListRow, SettingsSection, Text } from '..'
import { selectTracker, selectTrackerChannels } from '../../store/tracker'
import { describeChannel } from './descriptions'

const CHANNEL_ICONS = {
  group: 'account-group-outline',
  left: 'account-off-outline',
  public: 'bullhorn-outline',
  private: 'lock-outline'
}

function getChannelKind({ groupId, isLeft, isPublic }) {
  if (groupId) return 'group'
  if (isLeft) return 'left'
  return isPublic ? 'public' : 'private'
}

/** Lists the tracker's channels. With `onRemove`, the channel of a group that the user has left can be removed. */
export function ChannelsSection({ onRemove }) {
  const { t } = useTranslation()
  const channels = useSelector(selectTrackerChannels)
  const freeSlotCount = useSelector((state) => selectTracker(state)?.freeSlotCount ?? 0)

  const freeSlots = (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {t('tracker:channels.freeSlots', { count: freeSlotCount })}
    </Text>
  )

  return (
    <SettingsSection title={t('tracker:channels.title')} accessory={freeSlots}>
      {channels.map((channel) => {
        const kind = getChannelKind(channel)
        const name = describeChannel(t, channel)
        const removeButton = onRemove && channel.isLeft && (
          <IconButton
            icon="delete-outline"
            label={t('tracker:removeChannel.label', { name })}
            onPress={() => onRemove(channel)}
          />
        )
        return (
          <ListRow
            key={channel.index}
            icon={CHANNEL_ICONS[kind]}
            title={name}
            description={t(`tracker:channelKinds.${kind}`)}
            trailing={removeButton}
          />
        )
      })}
    </SettingsSection>
  )
}
