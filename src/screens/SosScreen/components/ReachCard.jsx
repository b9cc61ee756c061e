import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getMemberName } from '../../../i18n'
import { getReach } from '../../../protocol/reach'
import { selectAllMembers } from '../../../store/members'
import { Button, Card, SectionHeading, Text, useAnnouncement, useIsCompact, useStyles } from '../../../ui'
import { describeReach } from '../../../ui/sos'
import { ReachMember } from './ReachMember'

const COLLAPSED_ROW_COUNT = 2

/** Whom `message` has reached, by receipt, and whom it has not. */
export function ReachCard({ message }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const columnCount = useIsCompact() ? 3 : 5
  const [isExpanded, setIsExpanded] = useState(false)
  const members = useSelector((state) => selectAllMembers(state, message.groupId))
  const reach = getReach(message, members)
  const { reached, pending, unconfirmable } = reach
  const heading = message.kind === 'sos' ? t('sos:active.heading') : t('sos:cancelled.heading')
  useAnnouncement(`${heading}. ${describeReach(t, reach)}`)

  const entries = [...reached, ...pending.map((member) => ({ member, receipt: null }))]
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT * columnCount)
  const pendingLabel =
    pending.length === 1
      ? t('sos:reach.pendingName', { name: getMemberName(t, pending[0]) })
      : t('sos:reach.pendingCount', { number: pending.length })
  const pendingSummary = reached.length > 0 && pending.length > 0 && (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {pendingLabel}
    </Text>
  )

  return (
    <Card style={styles.card}>
      <View>
        {reached.length > 0 ? (
          <SectionHeading accessory={pendingSummary}>{describeReach(t, reach)}</SectionHeading>
        ) : (
          <>
            <Text role="heading" variant="titleSmall" color="sosText">
              {describeReach(t, reach)}
            </Text>
            <Text color="onSurfaceVariant">{t('sos:reach.nobodyDetail')}</Text>
          </>
        )}
      </View>
      {entries.length > 0 && (
        <View style={styles.grid}>
          {visibleEntries.map(({ member, receipt }) => (
            <ReachMember key={member.memberId} member={member} receipt={receipt} width={`${100 / columnCount}%`} />
          ))}
        </View>
      )}
      {visibleEntries.length < entries.length && (
        <Button
          variant="text"
          size="medium"
          label={t('sos:reach.showAll', { number: entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {unconfirmable.length > 0 && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('sos:reach.unconfirmable', { names: unconfirmable.map((member) => getMemberName(t, member)).join(', ') })}
        </Text>
      )}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing(1), paddingVertical: spacing(1.5) },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing(1), marginHorizontal: -8 }
})
