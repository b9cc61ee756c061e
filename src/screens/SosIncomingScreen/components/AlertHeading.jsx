import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { SECOND_MS } from '../../../tools/durations'
import {
  Icon,
  MemberAvatar,
  ROUTE_ICONS,
  Text,
  useAnnouncement,
  useFormat,
  useIsCompact,
  useNow,
  useStyles
} from '../../../ui'
import { SosHero } from '../../../ui/sos'

const MAX_LARGE_TITLE_LENGTH = 20

/** Who sent the SOS, and by which `routes` and when its latest message came. */
export function AlertHeading({ alert, name, title, routes, sentAt }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatAge } = useFormat()
  const now = useNow(5 * SECOND_MS)
  const isCompact = useIsCompact()
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH
  const via = routes.length > 1 ? 'both' : routes[0]
  useAnnouncement(title)

  return (
    <SosHero isActive={!alert.isCancelled}>
      {!isCompact && (
        <View style={styles.avatar}>
          <MemberAvatar memberId={alert.memberId} name={name} size={54} />
        </View>
      )}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={isCompact || isLong ? 'titleLarge' : 'headlineMedium'}
          face="slabBold"
          color="onSos"
        >
          {title}
        </Text>
        <View style={styles.detail}>
          {!isCompact && routes.map((route) => <Icon key={route} name={ROUTE_ICONS[route]} size={18} color="onSos" />)}
          <Text variant={isCompact ? 'bodySmall' : 'bodyMedium'} color="onSos" style={styles.texts}>
            {t(`sos:incoming.via.${via}`)} · {formatAge(sentAt, now)}
          </Text>
        </View>
      </View>
    </SosHero>
  )
}

const createStyles = ({ colors, radii }) => ({
  avatar: { borderWidth: 3, borderColor: colors.onSos, borderRadius: radii.pill },
  texts: { flex: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 }
})
