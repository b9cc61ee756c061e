import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { IconTile } from '../..'
import { useStyles } from '../../../styles'
import { MapLabel } from '../MapLabel'

export function EmptyMapMessage({ size }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.container, size]}>
      <IconTile icon="map-marker-question-outline" size={64} style={styles.tile} />
      <MapLabel title={t('maps:map.empty')} />
    </View>
  )
}

const createStyles = ({ colors, shadow }) => ({
  container: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: 12, pointerEvents: 'none' },
  tile: { ...shadow, backgroundColor: colors.surface }
})
