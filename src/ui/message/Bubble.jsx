import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { MemberAvatar, Touchable, useFormat, useIsCompact, useStyles } from '..'
import { BubbleFooter } from './BubbleFooter'
import { BubbleHeader } from './BubbleHeader'
import { IconLine } from './IconLine'
import { formatDayAndTime, formatMessageTime } from './messageTime'
import { useDelivery } from './useDelivery'
import { useSender } from './useSender'

const AVATAR_SIZE = 32
const WIDE_BUBBLE_WIDTH = 280

/**
 * The frame that every kind of message shares: sender, time, routes and delivery state around `children`.
 *
 * A screen reader reads the bubble as one element, with `description` in place of `children`, and offers
 * `actions` (`{ name, label, run }`) in its actions menu. `media` spans the bubble's width, and `buttons`
 * stay separate elements. Without `onShowDetails` the bubble is a static preview.
 */
export function Bubble({
  message,
  description,
  isAlert = false,
  media,
  buttons,
  actions = [],
  primaryAction,
  onShowDetails,
  onRetry,
  children
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const format = useFormat()
  const isCompact = useIsCompact()
  const sender = useSender(message)
  const { status, note } = useDelivery(message)

  const { isOwn, routes } = message
  const isPreview = !onShowDetails
  const time = isPreview ? formatDayAndTime(format, message.createdAt) : formatMessageTime(format, message)
  const hasFailed = isOwn && message.state === 'failed'

  const showDetails = { name: 'details', label: t('chat:details.open'), run: () => onShowDetails(message.id) }
  const retry = { name: 'retry', label: t('chat:details.retry'), run: () => onRetry(message.id) }
  const tapAction = hasFailed ? retry : (primaryAction ?? showDetails)
  const menuActions = tapAction === showDetails ? actions : [...actions, showDetails]

  const label = [
    isOwn ? t('common:you') : sender.name,
    sender.isCompanion && t('chat:companionTag'),
    description,
    time,
    ...routes.map((route) => t(`chat:byRoute.${route}`)),
    !isPreview && status?.label,
    note?.text
  ]
    .filter(Boolean)
    .join(', ')

  const content = (
    <>
      {!isOwn && <BubbleHeader sender={sender} time={time} routes={routes} isAlert={isAlert} style={styles.inset} />}
      {children && <View style={[styles.inset, styles.body]}>{children}</View>}
      {media}
      {note && <IconLine icon={note.icon} text={note.text} style={[styles.inset, media && styles.belowMedia]} />}
      {isOwn && (
        <BubbleFooter
          messageId={message.id}
          time={hasFailed && !isPreview ? null : time}
          routes={routes}
          status={isPreview ? null : status}
          style={[styles.inset, media && !note && styles.belowMedia]}
        />
      )}
    </>
  )
  const contentStyle = [
    styles.content,
    media && isOwn && !children && styles.startsWithMedia,
    media && !isOwn && !note && styles.endsWithMedia
  ]

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && !isPreview && <MemberAvatar memberId={sender.memberId} name={sender.displayName} size={AVATAR_SIZE} />}
      <View
        style={[
          styles.frame,
          isOwn ? [styles.own, styles[message.state]] : styles.incoming,
          isAlert && styles.alert,
          media && !isCompact && styles.wide,
          media && isCompact && styles.fullWidth,
          !isPreview && (isCompact ? isOwn && styles.compactOwnLimit : styles.regularLimit)
        ]}
      >
        {isPreview ? (
          <View accessible aria-label={label} style={contentStyle}>
            {content}
          </View>
        ) : (
          <Touchable
            label={label}
            accessibilityHint={tapAction.label}
            accessibilityActions={menuActions.map((action) => ({ name: action.name, label: action.label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              menuActions.find((action) => action.name === nativeEvent.actionName)?.run()
            }
            onPress={tapAction.run}
            onLongPress={showDetails.run}
            style={contentStyle}
          >
            {content}
          </Touchable>
        )}
        {buttons}
      </View>
    </View>
  )
}

// Every state of an own bubble has the same border width, so that a state change moves nothing.
const createStyles = ({ colors, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownRow: { justifyContent: 'flex-end' },
  frame: { flexShrink: 1, overflow: 'hidden', borderRadius: radii.bubble },
  regularLimit: { maxWidth: '84%' },
  compactOwnLimit: { maxWidth: '92%' },
  wide: { width: WIDE_BUBBLE_WIDTH },
  fullWidth: { flexGrow: 1 },
  incoming: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderBottomLeftRadius: radii.bubbleTail,
    backgroundColor: colors.bubbleIncoming
  },
  own: { borderWidth: 1.5, borderBottomRightRadius: radii.bubbleTail },
  sent: { borderColor: colors.bubbleOutgoing, backgroundColor: colors.bubbleOutgoing },
  queued: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.background },
  failed: { borderColor: colors.error, backgroundColor: colors.surface },
  alert: { borderWidth: 2, borderColor: colors.sosText, backgroundColor: colors.sosContainer },
  content: { gap: 3, paddingVertical: 7 },
  startsWithMedia: { paddingTop: 0 },
  endsWithMedia: { paddingBottom: 0 },
  inset: { marginHorizontal: 11 },
  body: { gap: 3 },
  belowMedia: { marginTop: 3 }
})
