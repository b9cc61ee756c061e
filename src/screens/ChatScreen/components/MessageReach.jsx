import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGroup } from '../../../store/groups'
import { selectAllMembers } from '../../../store/members'
import { getReach } from '../../../store/messages'
import { MINUTE_MS } from '../../../tools/durations'
import { InfoNote, RouteBadge, SegmentedProgress, Tag, Text, useFormat, useNow } from '../../../ui'
import { formatDayAndTime, getReachIcon, isSameDay } from '../../../ui/message'
import { ReachSection } from './ReachSection'
import { RecipientRow } from './RecipientRow'

/** Who has a receipt for `message`, who has none yet, and the companions who cannot send one. */
export function MessageReach({ message }) {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(MINUTE_MS)
  const members = useSelector((state) => selectAllMembers(state, message.groupId))
  const ownMemberId = useSelector((state) => selectGroup(state, message.groupId)?.memberId)

  const { reached, pending, unconfirmable } = getReach(message, members)
  const counts = { reachedCount: reached.length, totalCount: reached.length + pending.length }
  const countTitle = t('chat:reach.count', counts)

  function describeReceipt(member, { at }) {
    const time = isSameDay(at, message.createdAt) ? format.formatTime(at) : formatDayAndTime(format, at)
    return member.source === 'radio' ? `${time} · ${t('chat:reach.companion')}` : time
  }

  const describeLastHeard = ({ lastHeardAt }) =>
    lastHeardAt === null
      ? t('chat:reach.neverHeard')
      : t('chat:reach.lastHeard', { age: format.formatAge(lastHeardAt, now) })

  if (counts.totalCount === 0 && unconfirmable.length === 0) {
    return <InfoNote icon="account-multiple-outline">{t('chat:reach.nobody')}</InfoNote>
  }

  return (
    <>
      {counts.totalCount > 0 && (
        <ReachSection icon={getReachIcon(counts)} title={countTitle} color="primary">
          <SegmentedProgress
            count={counts.reachedCount}
            total={counts.totalCount}
            label={countTitle}
            style={styles.progress}
          />
          {reached.map(({ member, receipt }) => (
            <RecipientRow
              key={member.memberId}
              member={member}
              isSelf={member.memberId === ownMemberId}
              detail={describeReceipt(member, receipt)}
            >
              <View style={styles.badges}>
                {receipt.routes.map((route) => (
                  <RouteBadge key={route} route={route} hasLabel />
                ))}
              </View>
            </RecipientRow>
          ))}
        </ReachSection>
      )}
      {pending.length > 0 && (
        <ReachSection icon="clock-outline" title={t('chat:reach.pending')} hasDivider>
          {pending.map((member) => (
            <RecipientRow key={member.memberId} member={member} detail={describeLastHeard(member)}>
              <Tag tone="pending" icon="clock-outline" label={t('chat:reach.waiting')} />
            </RecipientRow>
          ))}
        </ReachSection>
      )}
      {unconfirmable.length > 0 && (
        <ReachSection icon="help-circle-outline" title={t('chat:reach.unconfirmable')} hasDivider>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('chat:reach.unconfirmableReason')}
          </Text>
          {unconfirmable.map((member) => (
            <RecipientRow key={member.memberId} member={member} detail={describeLastHeard(member)}>
              <Tag tone="radio" label={t('chat:companionTag')} />
            </RecipientRow>
          ))}
        </ReachSection>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  progress: { marginTop: 4, marginBottom: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 }
})
