import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Text } from './Text'

const SLIDE_DISTANCE = 240
const DISMISS_SWIPE_DISTANCE = 32

/** Keep a text field's state inside `children`: portal content renders one pass late, which moves the caret. */
export function BottomSheet({ visible, onDismiss, title, label = title, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const bodyStyle = [styles.body, { paddingBottom: insets.bottom + 16 }]

  return (
    <Overlay
      visible={visible}
      onDismiss={onDismiss}
      label={label}
      slideDistance={SLIDE_DISTANCE}
      containerStyle={styles.container}
      contentStyle={styles.sheet}
    >
      <SheetHeader title={title} onDismiss={onDismiss} />
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={bodyStyle}>
        {children}
      </ScrollView>
    </Overlay>
  )
}

function SheetHeader({ title, onDismiss }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const swipeDown = usePanGesture({
    activeOffsetY: DISMISS_SWIPE_DISTANCE,
    runOnJS: true,
    onActivate: () => onDismiss()
  })

  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false}>
        <View style={styles.handle} />
        {title && (
          <View style={styles.titleRow}>
            <Text role="heading" variant="titleLarge" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common:actions.close')} onPress={onDismiss} />
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const createStyles = ({ colors, radii, shadow, spacing }) => ({
  container: { justifyContent: 'flex-end' },
  sheet: {
    ...shadow,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.elevation.level1
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.outline
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  title: { flex: 1 },
  body: { gap: spacing(2), paddingHorizontal: 16, paddingTop: 4 }
})
