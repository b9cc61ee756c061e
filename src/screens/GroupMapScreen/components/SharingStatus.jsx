import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectHasInternet } from '../../../store/connectivity'
import { selectSharingSession, stopPositionSharing } from '../../../store/positionSharing'
import { useStyles } from '../../../styles'
import { Button, Icon, Text, useFormat, useIsCompact, useSingleFlight } from '../../../ui'

export function SharingStatus({ groupId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const { formatTime } = useFormat()
  const session = useSelector((state) => selectSharingSession(state, groupId))
  const isOnline = useSelector(selectHasInternet)
  const [stop] = useSingleFlight(() => dispatch(stopPositionSharing(groupId)))

  if (!session) return null

  return (
    <View style={styles.status}>
      {!isCompact && <Icon name={isOnline ? 'map-marker-radius' : 'web-off'} color="onPrimaryContainer" />}
      <View accessible aria-live="polite" style={styles.texts}>
        <Text face="medium" color="onPrimaryContainer">
          {t('maps:sharing.until', { time: formatTime(session.endsAt) })}
        </Text>
        {!isOnline && (
          <Text variant="bodySmall" color="onPrimaryContainer">
            {t('maps:sharing.paused')}
          </Text>
        )}
      </View>
      <Button
        variant="text"
        size="medium"
        label={t('maps:sharing.stop')}
        accessibilityLabel={t('maps:sharing.stopLabel')}
        onPress={stop}
      />
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 16,
    marginVertical: 4,
    paddingLeft: 16,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer
  },
  texts: { flex: 1, marginRight: -12, paddingVertical: 6 }
})
