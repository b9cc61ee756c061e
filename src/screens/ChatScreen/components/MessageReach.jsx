import { StyleSheet } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getMemberName } from '../../../i18n'
import { selectAllMembers } from '../../../store/members'
import { getReach } from '../../../store/messages'
import { MINUTE_MS } from '../../../tools/durations'
import { InfoNote, SegmentedProgress, Tag, Text, useFormat, useIsCompact, useNow } from '../../../ui'
import { getReachIcon } from '../../../ui/message'
import { ReachedMembers } from './ReachedMembers'
import { ReachSection } from './ReachSection'
import { RecipientRow } from './RecipientRow'

/** Who has a receipt for `message`, who has none yet, and the companions who cannot send one. */
export function MessageReach({ message }) {
  const { t, i18n } = useTranslation()
  const { formatAge } = useFormat()
  const isCompact = useIsCompact()
  const now = useNow(MINUTE_MS)
  const members = useSelector((state) => selectAllMembers(state, message.groupId))

  const { reached, pending, unconfirmable } = getReach(message, members)
  const counts = { reachedCount: reached.length, totalCount: reached.length + pending.length }
  const countTitle = t('chat:reach.count', counts)
  const hasReceipts = reached.length > 0
  const hasWaitingTag = !isCompact && message.state !== 'failed'

  const compareNames = (first, second) => getMemberName(t, first).localeCompare(getMemberName(t, second), i18n.language)
  const describeLastHeard = ({ lastHeardAt }) =>
    lastHeardAt === null ? t('chat:reach.neverHeard') : t('chat:reach.lastHeard', { age: formatAge(lastHeardAt, now) })
  const renderRows = (rowMembers, tag) =>
    [...rowMembers].sort(compareNames).map((member) => (
      <RecipientRow key={member.memberId} member={member} detail={describeLastHeard(member)}>
        {tag}
      </RecipientRow>
    ))

  if (counts.totalCount === 0 && unconfirmable.length === 0) {
    return <InfoNote icon="account-multiple-outline">{t('chat:reach.nobody')}</InfoNote>
  }

  return (
    <>
      {counts.totalCount > 0 && (
        <ReachSection
          icon={hasReceipts ? getReachIcon(counts) : 'account-multiple-outline'}
          color={hasReceipts ? 'primary' : 'onSurfaceVariant'}
          title={countTitle}
        >
          <SegmentedProgress
            count={counts.reachedCount}
            total={counts.totalCount}
            label={countTitle}
            style={styles.progress}
          />
          <ReachedMembers message={message} reached={reached} isCollapsible={pending.length > 0} />
        </ReachSection>
      )}
      {pending.length > 0 && (
        <ReachSection icon="clock-outline" title={t('chat:reach.pending')} hasDivider={hasReceipts}>
          {renderRows(
            pending,
            hasWaitingTag && <Tag tone="pending" icon="clock-outline" label={t('chat:reach.waiting')} />
          )}
        </ReachSection>
      )}
      {unconfirmable.length > 0 && (
        <ReachSection icon="help-circle-outline" title={t('chat:reach.unconfirmable')} hasDivider>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('chat:reach.unconfirmableReason')}
          </Text>
          {renderRows(unconfirmable, <Tag tone="radio" label={t('chat:companionTag')} />)}
        </ReachSection>
      )}
    </>
  )
}

const styles = StyleSheet.create({ progress: { marginTop: 4, marginBottom: 2 } })
