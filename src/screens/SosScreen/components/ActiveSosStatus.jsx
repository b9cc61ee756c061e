import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Text, useFormat, useIsCompact, useStyles } from '../../../ui'
import { SosHero } from '../../../ui/sos'
import { RepeatCountdown } from './RepeatCountdown'
import { RouteChip } from './RouteChip'

const ROUTES = ['internet', 'radio']

/** Counts only the alerts that a route has acknowledged. `alert` is undefined until the first one is stored. */
export function ActiveSosStatus({ session, alert, connectivity }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatTime } = useFormat()
  const isCompact = useIsCompact()
  const sentCount = alert?.sentCount ?? 0

  return (
    <SosHero isActive>
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'headlineSmall' : 'headlineMedium'} color="onSos">
          {t('sos:active.heading')}
        </Text>
        <Text color="onSos">
          <Text face="bold" color="onSos">
            {sentCount > 0 ? t('sos:active.sentCount', { count: sentCount }) : t('sos:active.notSent')}
          </Text>{' '}
          {t('sos:active.since', { time: formatTime(session.startedAt) })}
        </Text>
        {isCompact && <RepeatCountdown session={session} />}
        <View style={styles.routes}>
          {ROUTES.map((route) => (
            <RouteChip
              key={route}
              route={route}
              isAvailable={connectivity[route]}
              hasCarriedSos={alert?.routes.includes(route)}
            />
          ))}
        </View>
      </View>
      {!isCompact && <RepeatCountdown session={session} />}
    </SosHero>
  )
}

const createStyles = ({ spacing }) => ({
  texts: { flex: 1 },
  routes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing(1.25) }
})
