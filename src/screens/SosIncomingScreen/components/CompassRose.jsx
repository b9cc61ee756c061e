import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import Svg, { Circle, Path } from 'react-native-svg'

import { Text, useAppTheme, useStyles } from '../../../ui'

const SIZE = 58
const CENTER = SIZE / 2
const ARROW_PATH = 'M29 12 L40 43 L29 36 L18 43 Z'

/** A north-up compass rose. It does not follow the way the phone is held. */
export function CompassRose({ bearingDegrees }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)

  return (
    <View aria-hidden style={styles.compass}>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER - 1} fill="none" stroke={colors.outlineVariant} strokeWidth={2} />
        <Path d={ARROW_PATH} fill={colors.sosText} transform={`rotate(${bearingDegrees} ${CENTER} ${CENTER})`} />
      </Svg>
      <Text variant="labelSmall" face="bold" maxFontSizeMultiplier={1} style={styles.north}>
        {t('sos:hemisphere.n')}
      </Text>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  compass: { alignItems: 'center', marginTop: 4 },
  north: { position: 'absolute', top: -8, paddingHorizontal: 4, backgroundColor: colors.surface }
})
