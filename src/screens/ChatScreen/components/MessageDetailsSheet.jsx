import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectMessage } from '../../../store/messages'
import { BottomSheet, useStyles } from '../../../ui'
import { MessageBubble } from '../../../ui/message'
import { MessageActions } from './MessageActions'
import { MessageReach } from './MessageReach'
import { MessageStateNote } from './MessageStateNote'

/** Open while `messageId` names a loaded message. */
export function MessageDetailsSheet({ messageId, onRetry, onDismiss }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const message = useSelector((state) => selectMessage(state, messageId))

  return (
    <BottomSheet visible={Boolean(message)} title={t('chat:details.title')} onDismiss={onDismiss}>
      {message && (
        <>
          <View style={styles.preview}>
            <MessageBubble message={message} />
          </View>
          <MessageStateNote message={message} />
          <MessageActions message={message} onRetry={onRetry} onDone={onDismiss} />
          {!message.isHistory && <MessageReach message={message} />}
        </>
      )}
    </BottomSheet>
  )
}

const createStyles = ({ colors, radii }) => ({
  preview: { padding: 12, borderRadius: radii.card, backgroundColor: colors.background }
})
