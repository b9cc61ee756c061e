import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGroupChannelState, selectIsTrackerConnected } from '../../../store/tracker'
import { GroupAvatar, Icon, ListRow, Text, useIsCompact } from '../../../ui'
import { describeMismatch, useNetworkMismatch } from '../../../ui/tracker'

const ADDABLE_STATES = ['needsConfirmation', 'noFreeSlot', 'failed']

function getStateIcon(channelState, { canAdd, hasMismatch }) {
  if (canAdd) return <Icon name="plus-circle-outline" color="primary" />
  if (channelState === 'pending') return <Icon name="clock-outline" color="onSurfaceVariant" />
  if (channelState !== 'ready') return <Icon name="access-point-off" color="onSurfaceVariant" />
  return hasMismatch ? <Icon name="alert-outline" color="radio" /> : <Icon name="check-circle" color="primary" />
}

export function GroupRow({ group, onAdd }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const isConnected = useSelector(selectIsTrackerConnected)
  const channelState = useSelector((state) => selectGroupChannelState(state, group.id))
  const mismatch = useNetworkMismatch(group.id)
  const canAdd = isConnected && ADDABLE_STATES.includes(channelState)

  const stateText = t(`tracker:channelStates.${channelState}`)
  const mismatchText = mismatch && describeMismatch(t, mismatch)
  const description = (
    <>
      {!(mismatch && channelState === 'ready') && <Text color="onSurfaceVariant">{stateText}</Text>}
      {mismatch && (
        <Text face="medium" color="radio">
          {mismatchText}
        </Text>
      )}
      {mismatch && <Text color="onSurfaceVariant">{t('tracker:mismatch.advice')}</Text>}
    </>
  )

  return (
    <ListRow
      leading={!isCompact && <GroupAvatar groupId={group.id} name={group.name} size={40} />}
      title={group.name}
      description={description}
      trailing={getStateIcon(channelState, { canAdd, hasMismatch: mismatch !== null })}
      label={[group.name, stateText, mismatchText].filter(Boolean).join('. ')}
      onPress={canAdd ? onAdd : undefined}
    />
  )
}
