import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { addGroupChannel, selectTracker, selectTrackerChannels } from '../../../store/tracker'
import { BottomSheet, ConfirmDialog, ListRow, SettingsSection, Text } from '../../../ui'
import { describeChannel } from '../../../ui/tracker'
import { useTrackerWrite } from '../useTrackerWrite'

/** Confirms a group's channel. When no slot is free, it first asks which channel to replace. */
export function AddChannelDialog({ group, onDismiss }) {
  const { t } = useTranslation()
  const channels = useSelector(selectTrackerChannels)
  const freeSlotCount = useSelector((state) => selectTracker(state)?.freeSlotCount)
  const [needsSlot] = useState(freeSlotCount === 0)
  const [replacedChannel, setReplacedChannel] = useState(null)
  const [write, isWriting] = useTrackerWrite(onDismiss)

  if (needsSlot && !replacedChannel) {
    return (
      <BottomSheet visible title={t('tracker:addChannel.fullTitle')} onDismiss={onDismiss}>
        <Text color="onSurfaceVariant">{t('tracker:addChannel.fullMessage', { name: group.name })}</Text>
        <SettingsSection>
          {channels
            .filter(({ isPrimary }) => !isPrimary)
            .map((channel) => (
              <ListRow
                key={channel.index}
                icon={channel.groupId ? 'account-group-outline' : 'pound'}
                title={describeChannel(t, channel)}
                label={describeChannel(t, channel)}
                onPress={() => setReplacedChannel(channel)}
              />
            ))}
        </SettingsSection>
      </BottomSheet>
    )
  }

  const names = { name: group.name, channel: replacedChannel && describeChannel(t, replacedChannel) }

  return (
    <ConfirmDialog
      visible
      icon={needsSlot ? 'swap-horizontal' : 'access-point-plus'}
      title={t(needsSlot ? 'tracker:addChannel.replaceTitle' : 'tracker:addChannel.title', names)}
      message={t(needsSlot ? 'tracker:addChannel.replaceMessage' : 'tracker:addChannel.message', names)}
      confirmLabel={t(needsSlot ? 'tracker:addChannel.replace' : 'tracker:addChannel.add')}
      emphasis={needsSlot ? 'cancel' : 'confirm'}
      isBusy={isWriting}
      onConfirm={() => write(addGroupChannel(group.id, replacedChannel?.id))}
      onDismiss={onDismiss}
    />
  )
}
