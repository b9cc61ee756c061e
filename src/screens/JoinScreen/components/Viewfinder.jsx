import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Path } from 'react-native-svg'

import { Button, Text, useAppTheme, useStyles } from '../../../ui'

const CORNERS_PATH =
  'M3 48V27A24 24 0 0 1 27 3H48M182 3H203A24 24 0 0 1 227 27V48M227 182V203A24 24 0 0 1 203 227H182M48 227H27A24 24 0 0 1 3 203V182'

/** The frame, instruction and paste button over the camera view in `children`. */
export function Viewfinder({ onPaste, children }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.viewfinder, { paddingBottom: insets.bottom + 16 }]}>
      {children}
      <View style={styles.instruction}>
        <Text variant="bodyLarge" color="onViewfinder" align="center">
          {t('common:join.instruction')}
        </Text>
      </View>
      <View aria-hidden style={styles.frameArea}>
        <Svg width="100%" height="100%" viewBox="0 0 230 230" style={styles.frame}>
          <Path d={CORNERS_PATH} fill="none" stroke={colors.viewfinderFrame} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      </View>
      <Button variant="tonal" icon="content-paste" label={t('common:join.paste')} onPress={onPaste} />
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  viewfinder: { flex: 1, gap: 16, padding: 16, backgroundColor: colors.viewfinder },
  instruction: {
    alignSelf: 'center',
    marginTop: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.bubble,
    backgroundColor: colors.viewfinder
  },
  frameArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', maxWidth: 260 }
})
