import { TextInput, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { validateText } from '../../../protocol/payload'
import { shareLocation } from '../../../store/location'
import { sendQuickMessage, sendText } from '../../../store/outbox'
import { IconButton, useAppTheme, useIsCompact, usePlatform, useStyles } from '../../../ui'
import { useDraft } from '../hooks/useDraft'
import { useSaveFailureNotice } from '../hooks/useSaveFailureNotice'
import { SENT_VIBRATION } from '../vibrations'
import { LengthNotice } from './LengthNotice'
import { LocatingNotice } from './LocatingNotice'
import { LocationButton } from './LocationButton'
import { QuickMessageChips } from './QuickMessageChips'

const BAR_PADDING = 8
const INPUT_INSET = 12
const MAX_LINE_COUNT = 4
const MAX_COMPACT_LINE_COUNT = 3

export function Composer({ groupId, onSent }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { colors, dark, fonts, fontScale } = useAppTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isCompact = useIsCompact()
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible)
  const { haptics } = usePlatform()
  const showSaveFailure = useSaveFailureNotice()
  const [text, draft] = useDraft(groupId)

  const canSend = validateText(text).error === null
  const lineCount = isCompact ? MAX_COMPACT_LINE_COUNT : MAX_LINE_COUNT
  const maxInputHeight = lineCount * fonts.bodyLarge.lineHeight * fontScale + 2 * INPUT_INSET
  // On a small screen, the chips would take the last lines that the keyboard leaves for messages.
  const hasChips = !(isCompact && isKeyboardVisible)

  async function handleSendText() {
    const sentText = draft.get()
    if (validateText(sentText).error) return
    // Cleared before the write, so that a second tap sends nothing and further typing is kept.
    draft.update('')
    try {
      await dispatch(sendText(groupId, sentText))
      onSent()
    } catch (error) {
      draft.update([sentText, draft.get()].filter(Boolean).join('\n'))
      showSaveFailure(error)
    }
    draft.save()
  }

  async function sendWithVibration(action) {
    try {
      await dispatch(action)
      haptics.vibrate(SENT_VIBRATION)
      onSent()
    } catch (error) {
      showSaveFailure(error)
    }
  }

  return (
    <View>
      {hasChips && (
        <QuickMessageChips onSelect={(quickKey) => sendWithVibration(sendQuickMessage(groupId, quickKey))} />
      )}
      <LocatingNotice groupId={groupId} />
      <LengthNotice groupId={groupId} text={text} />
      <View style={[styles.bar, { paddingBottom: insets.bottom + BAR_PADDING }]}>
        <LocationButton groupId={groupId} onShare={() => sendWithVibration(shareLocation(groupId))} />
        <View style={styles.field}>
          <TextInput
            multiline
            value={text}
            onChangeText={draft.update}
            aria-label={t('chat:composer.label')}
            placeholder={isCompact ? t('chat:composer.label') : t('chat:composer.placeholder')}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            keyboardAppearance={dark ? 'dark' : 'light'}
            style={[styles.input, { maxHeight: maxInputHeight }]}
          />
        </View>
        <IconButton
          icon="send"
          label={t('chat:composer.send')}
          color={canSend ? 'onAppBarAction' : 'onAppBarVariant'}
          backgroundColor={canSend ? 'appBarAction' : 'transparent'}
          disabled={!canSend}
          onPress={handleSendText}
        />
      </View>
    </View>
  )
}

const createStyles = ({ colors, fonts }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    padding: BAR_PADDING,
    backgroundColor: colors.appBar
  },
  field: { flex: 1, borderRadius: 24, backgroundColor: colors.surface },
  // Overflowing text would scroll through padding. A transparent border keeps it clear of the rounded corners.
  input: {
    ...fonts.bodyLarge,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingTop: 0,
    paddingBottom: 0,
    borderTopWidth: INPUT_INSET,
    borderBottomWidth: INPUT_INSET,
    borderColor: 'transparent',
    color: colors.onSurface
  }
})
