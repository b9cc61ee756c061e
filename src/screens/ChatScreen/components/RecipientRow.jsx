import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { getMemberName } from '../../../i18n'
import { MemberAvatar, Text } from '../../../ui'

/** `children` stand at the end of the row, or below the name when both do not fit. */
export function RecipientRow({ member, isSelf = false, detail, children }) {
  const { t } = useTranslation()

  return (
    <View accessible style={styles.row}>
      <MemberAvatar memberId={member.memberId} name={member.displayName} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="titleMedium">{isSelf ? t('common:you') : getMemberName(t, member)}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {detail}
          </Text>
        </View>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: 56, paddingVertical: 6 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4
  },
  texts: { maxWidth: '100%' }
})
