import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { Button } from './Button'
import { useIsCompact } from './hooks/useIsCompact'
import { IconTile } from './IconTile'
import { Overlay } from './Overlay'
import { Text } from './Text'

const SLIDE_DISTANCE = 16

/** `emphasis` names the filled button, which comes first. The dialog cannot be dismissed while `isBusy`. */
export function ConfirmDialog({
  visible,
  icon,
  iconTone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  emphasis = 'confirm',
  isBusy = false,
  children
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isCompact = useIsCompact()
  const isConfirmFilled = emphasis === 'confirm'

  function handleDismiss() {
    if (!isBusy) onDismiss()
  }

  const buttons = [
    <Button
      key="confirm"
      label={confirmLabel}
      variant={isConfirmFilled ? 'filled' : 'outlined'}
      isLoading={isBusy}
      onPress={() => onConfirm()}
    />,
    <Button
      key="cancel"
      label={cancelLabel ?? t('common:actions.cancel')}
      variant={isConfirmFilled ? 'outlined' : 'filled'}
      onPress={handleDismiss}
    />
  ]

  return (
    <Overlay
      visible={visible}
      onDismiss={handleDismiss}
      label={title}
      slideDistance={SLIDE_DISTANCE}
      containerStyle={styles.container}
      contentStyle={[styles.dialog, isCompact && styles.compactDialog, { marginBottom: insets.bottom + 16 }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        {icon && !isCompact && <IconTile icon={icon} tone={iconTone} size={56} style={styles.icon} />}
        <Text role="heading" variant={isCompact ? 'titleLarge' : 'headlineSmall'} face="slabBold" align="center">
          {title}
        </Text>
        {message && (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
        {children}
      </ScrollView>
      <View style={styles.buttons}>{isConfirmFilled ? buttons : buttons.reverse()}</View>
    </Overlay>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  container: { justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    gap: 20,
    marginHorizontal: 24,
    padding: 24,
    borderRadius: radii.sheet,
    backgroundColor: colors.elevation.level2
  },
  compactDialog: { gap: 12, marginHorizontal: 12, padding: 16 },
  body: { gap: spacing(1.5) },
  icon: { alignSelf: 'center' },
  buttons: { gap: 8 }
})
