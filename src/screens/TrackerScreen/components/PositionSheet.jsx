import { useState } from 'react'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { choosePositionChannel, selectPositionChannel, selectTrackerChannels } from '../../../store/tracker'
import { BottomSheet, Button, GroupAvatar, IconTile, RadioRow, SettingsSection, Text } from '../../../ui'
import { useTrackerWrite } from '../useTrackerWrite'

const AVATAR_SIZE = 40
const DIVIDER_INSET = 72

export function PositionSheet({ onDismiss }) {
  const { t } = useTranslation()
  const groupChannels = useSelector(selectTrackerChannels).filter(({ groupId }) => groupId)
  const positionChannel = useSelector(selectPositionChannel)
  const [channelId, setChannelId] = useState(positionChannel?.groupId ? positionChannel.id : null)
  const [write, isWriting] = useTrackerWrite(onDismiss)

  return (
    <BottomSheet visible title={t('tracker:positions.sheetTitle')} onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">{t('tracker:positions.sheetMessage')}</Text>
      <SettingsSection dividerInset={DIVIDER_INSET}>
        {groupChannels.map(({ id, index, groupId, groupName }) => (
          <RadioRow
            key={index}
            leading={<GroupAvatar groupId={groupId} name={groupName} size={AVATAR_SIZE} />}
            title={groupName}
            label={groupName}
            isSelected={id === channelId}
            onPress={() => setChannelId(id)}
          />
        ))}
        <RadioRow
          leading={<IconTile icon="map-marker-off-outline" tone="muted" size={AVATAR_SIZE} />}
          title={t('tracker:positions.nobody')}
          label={t('tracker:positions.nobody')}
          isSelected={channelId === null}
          onPress={() => setChannelId(null)}
        />
      </SettingsSection>
      <Button
        label={t('tracker:positions.save')}
        isLoading={isWriting}
        onPress={() => write(choosePositionChannel(channelId))}
      />
    </BottomSheet>
  )
}
