import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { useAppTheme, useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { TONES } from './tones'

export const ROUTE_ICONS = { internet: 'web', radio: 'access-point' }

export function RouteBadge({ route, hasLabel = false, style }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const styles = useStyles(createStyles)
  const { background, content } = TONES[route]
  const label = t(`common:routes.${route}`)

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, hasLabel && styles.labelledBadge, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={ROUTE_ICONS[route]} size={hasLabel ? 18 : 16} color={content} />
      {hasLabel && (
        <Text variant="labelMedium" color={content}>
          {label}
        </Text>
      )}
    </View>
  )
}

const createStyles = ({ radii }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill
  },
  labelledBadge: { minHeight: 28, paddingLeft: 8, paddingRight: 10 }
})
