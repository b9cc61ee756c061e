import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { getMemberName } from '../../../i18n'
import { Icon, MemberAvatar, ROUTE_ICONS, Text, useAppTheme, useStyles } from '../../../ui'
import { TONES } from '../../../ui/tones'

const BADGE_SIZE = 26

/** A member with the route of their `receipt`, or hollow with a clock while there is none. */
export function ReachMember({ member, receipt, width }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)
  const name = getMemberName(t, member)
  const route = receipt?.routes[0]
  const tone = route ? TONES[route] : TONES.muted
  const label = receipt ? t('sos:reach.memberReached', { name }) : t('sos:reach.memberPending', { name })

  return (
    <View accessible aria-label={label} style={[styles.member, { width }]}>
      <View>
        <MemberAvatar memberId={member.memberId} name={member.displayName} size={48} isHollow={!receipt} />
        <View style={[styles.badge, { backgroundColor: colors[tone.background] }]}>
          <Icon name={route ? ROUTE_ICONS[route] : 'clock-outline'} size={16} color={tone.content} />
        </View>
      </View>
      <Text variant="labelMedium" numberOfLines={1}>
        {name}
      </Text>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  member: { alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  badge: {
    position: 'absolute',
    right: -9,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: BADGE_SIZE / 2
  }
})
