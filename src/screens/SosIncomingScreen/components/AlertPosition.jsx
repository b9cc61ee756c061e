import { useMemo } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Card, Divider, Text, useIsCompact, useStyles } from '../../../ui'
import { TrailMap } from '../../../ui/map'
import {
  Coordinates,
  LocationPermissionButton,
  PositionFacts,
  useOwnLocation,
  useRelativePosition
} from '../../../ui/sos'
import { CompassRose } from './CompassRose'

const MARKER_ID = 'sos'
const CARD_OVERLAP = 20

/** The map, with the distance, bearing and coordinates of `position` on a card that overlaps it. */
export function AlertPosition({ position, name, now, isOld, isBelowHeading }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const { permission } = useOwnLocation({ isWatching: true })
  const relativePosition = useRelativePosition(position, now)
  const markers = useMemo(() => [{ id: MARKER_ID, kind: 'sos', position, name }], [name, position])

  return (
    <View style={isBelowHeading && styles.joinedSection}>
      <TrailMap
        markers={markers}
        ownPosition={relativePosition?.origin ?? null}
        line={MARKER_ID}
        isInteractive={false}
        bottomInset={CARD_OVERLAP}
        style={styles.map}
      />
      <Card style={styles.card}>
        {relativePosition ? (
          <View accessible style={styles.direction}>
            <CompassRose bearingDegrees={relativePosition.bearingDegrees} />
            <View style={styles.texts}>
              <Text variant={isCompact ? 'titleSmall' : 'titleLarge'} face="slabBold">
                {relativePosition.label}
              </Text>
              <Text variant={isCompact ? 'bodySmall' : 'bodyMedium'} color="onSurfaceVariant">
                {t('maps:position.bearing', { degrees: Math.round(relativePosition.bearingDegrees) % 360 })}
              </Text>
            </View>
          </View>
        ) : (
          <>
            <Text color="onSurfaceVariant">{t('sos:incoming.noDistance')}</Text>
            <LocationPermissionButton permission={permission} />
          </>
        )}
        <Divider />
        <View>
          <Coordinates position={position} />
          <PositionFacts position={position} isBrief={!isOld} />
        </View>
      </Card>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  joinedSection: { marginTop: -spacing(1.5) },
  map: { height: 228, marginHorizontal: -16 },
  card: { gap: spacing(1), marginTop: -CARD_OVERLAP, paddingVertical: spacing(1.5) },
  direction: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 }
})
