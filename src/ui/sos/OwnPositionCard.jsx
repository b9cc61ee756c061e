import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { Card, Icon, SectionHeading, useNow, useStyles } from '..'
import { isPositionFresh, selectOwnPosition } from '../../store/location'
import { SECOND_MS } from '../../tools/durations'
import { Coordinates } from './Coordinates'
import { LocationProblem } from './LocationProblem'
import { PositionFacts } from './PositionFacts'
import { useOwnLocation } from './useOwnPosition'

/** The position that an SOS from this phone carries, and the reason when it is not current. */
export function OwnPositionCard({ title, isBrief = false }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { permission } = useOwnLocation({ isWatching: true })
  const position = useSelector(selectOwnPosition)
  const isFresh = isPositionFresh(position, useNow(SECOND_MS))

  return (
    <Card style={styles.card}>
      {!isFresh && <LocationProblem permission={permission} />}
      {position && (
        <View style={!isFresh && styles.lastKnown}>
          <View style={styles.heading}>
            <Icon name={isFresh ? 'crosshairs-gps' : 'history'} size={22} color="primary" />
            <SectionHeading style={styles.title}>{isFresh ? title : t('sos:position.lastKnown')}</SectionHeading>
          </View>
          <Coordinates position={position} />
          <PositionFacts position={position} isBrief={isBrief && isFresh} />
        </View>
      )}
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  card: { gap: spacing(1.5), paddingVertical: spacing(1.5) },
  lastKnown: { paddingTop: spacing(1.5), borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
  title: { flex: 1 }
})
