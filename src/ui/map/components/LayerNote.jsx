import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useAppTheme, useStyles } from '../../../styles'
import { Icon, Text } from '../..'
import { MAX_MAP_FONT_SCALE } from '../MapLabel'

/** Says why terrain is missing. `reason` is 'tilesFailed', 'areaNotSaved' or 'greyCells'. */
export function LayerNote({ box, reason }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors } = useAppTheme()

  return (
    <View style={[styles.container, box]}>
      <View aria-live="polite" style={styles.note}>
        <Icon name="cloud-off-outline" size={18} color={colors.onMapUncached} />
        <Text variant="labelSmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={styles.text}>
          {t(`maps:map.note.${reason}`)}
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  container: { position: 'absolute', alignItems: 'flex-start', pointerEvents: 'none' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.mapUncachedGrid,
    backgroundColor: colors.mapUncached
  },
  text: { flexShrink: 1, color: colors.onMapUncached }
})
