import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectGroup } from '../../../store/groups'
import { Button, RouteBadge, useFormat } from '../../../ui'
import { formatDayAndTime, isSameDay } from '../../../ui/message'
import { RecipientRow } from './RecipientRow'

const MAX_UNCOLLAPSED_COUNT = 5
const COLLAPSED_COUNT = 3

/** `isCollapsible` shortens a long list, which keeps the members who are still missing in view below it. */
export function ReachedMembers({ message, reached, isCollapsible }) {
  const { t } = useTranslation()
  const format = useFormat()
  const ownMemberId = useSelector((state) => selectGroup(state, message.groupId)?.memberId)
  const [isExpanded, setIsExpanded] = useState(false)
  const isCollapsed = isCollapsible && !isExpanded && reached.length > MAX_UNCOLLAPSED_COUNT

  function describeReceipt(member, { at }) {
    const time = isSameDay(at, message.createdAt) ? format.formatTime(at) : formatDayAndTime(format, at)
    return member.source === 'radio' ? `${time} · ${t('chat:reach.companion')}` : time
  }

  return (
    <>
      {(isCollapsed ? reached.slice(0, COLLAPSED_COUNT) : reached).map(({ member, receipt }) => (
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
      {isCollapsed && (
        <Button
          variant="text"
          size="medium"
          icon="chevron-down"
          label={t('chat:reach.showAll', { total: reached.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 } })
