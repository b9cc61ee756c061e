import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Card, Icon, Text, useIsCompact, useStyles } from '..'
import { selectGroupChannelState, selectIsTrackerConnected, selectTracker } from '../../store/tracker'
import { describeMismatch } from './descriptions'
import { useNetworkMismatch } from './useNetworkMismatch'

function useRadioProblem(groupId) {
  const { t } = useTranslation()
  const channelState = useSelector((state) => selectGroupChannelState(state, groupId))
  const isConnected = useSelector(selectIsTrackerConnected)
  const hasDefaultFrequency = useSelector((state) => selectTracker(state)?.hasDefaultFrequency)
  const mismatch = useNetworkMismatch(groupId)

  // A connected tracker gets a pending channel within a second.
  if (channelState === null || (channelState === 'pending' && isConnected)) return null
  if (channelState !== 'ready') {
    return { title: t('tracker:notice.noRadio'), detail: t(`tracker:channelStates.${channelState}`) }
  }
  if (mismatch) return { title: t('tracker:mismatch.title'), detail: describeMismatch(t, mismatch) }
  if (!hasDefaultFrequency) return { title: t('tracker:notes.frequency.title'), detail: t('tracker:notice.frequency') }
  return null
}

/** Says why the paired tracker cannot carry a group's messages, and opens the tracker screen. Renders nothing otherwise. */
export function RadioNotice({ groupId, style }) {
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const problem = useRadioProblem(groupId)
  if (!problem) return null

  return (
    <Card
      tone="radio"
      padded={false}
      label={`${problem.title}. ${problem.detail}`}
      onPress={() => navigation.navigate('Tracker')}
      style={[styles.notice, style]}
    >
      <Icon name="access-point-off" color="onRadioContainer" />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'labelMedium' : 'bodyMedium'} face="bold" color="onRadioContainer">
          {problem.title}
        </Text>
        {!isCompact && (
          <Text variant="bodySmall" color="onRadioContainer">
            {problem.detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="onRadioContainer" />
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: spacing(1)
  },
  texts: { flex: 1 }
})
