import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Icon, ROUTE_ICONS, Text, useStyles } from '../../../ui'

const STATE_ICONS = { sent: 'check', waiting: 'clock-outline', unavailable: 'close' }

/** `hasCarriedSos` is true once the server or the mesh has acknowledged an alert on this route. */
export function RouteChip({ route, isAvailable, hasCarriedSos }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const routeName = t(`common:routes.${route}`)
  const availableState = hasCarriedSos ? 'sent' : 'waiting'
  const state = isAvailable ? availableState : 'unavailable'
  const color = state === 'sent' ? 'sos' : 'onSos'

  return (
    <View
      accessible
      aria-label={t(`sos:active.routeState.${state}`, { route: routeName })}
      style={[styles.chip, styles[state]]}
    >
      <Icon name={ROUTE_ICONS[route]} size={18} color={color} />
      <Text variant="labelMedium" color={color}>
        {routeName}
      </Text>
      <Icon name={STATE_ICONS[state]} size={16} color={color} />
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 28,
    paddingHorizontal: 7,
    borderWidth: 1.5,
    borderColor: colors.onSos,
    borderRadius: radii.pill
  },
  sent: { backgroundColor: colors.onSos },
  unavailable: { borderStyle: 'dashed' }
})
