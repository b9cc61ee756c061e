import { ScrollView } from 'react-native'

import { useRoute } from '@react-navigation/native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { useStyles } from '..'
import { selectIncomingSosAlerts, selectSosSession } from '../../store/sos'
import { IncomingSosBannerRow } from './IncomingSosBannerRow'
import { OwnSosBannerRow } from './OwnSosBannerRow'

const MAX_HEIGHT_RATIO = 0.27

/** One row per active SOS, except the one that the current screen is about. */
export function SosBanner() {
  const styles = useStyles(createStyles)
  const { height } = useSafeAreaFrame()
  const { name: screenName, params } = useRoute()
  const session = useSelector(selectSosSession)
  const incomingAlerts = useSelector(selectIncomingSosAlerts)

  const isOnScreen = (alert) =>
    screenName === 'SosIncoming' && params.groupId === alert.groupId && params.memberId === alert.memberId
  const alerts = incomingAlerts.filter((alert) => !alert.isHidden && !isOnScreen(alert))
  const hasOwnRow = session !== null && screenName !== 'Sos'
  if (!hasOwnRow && alerts.length === 0) return null

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={[styles.banner, { maxHeight: height * MAX_HEIGHT_RATIO }]}
    >
      {hasOwnRow && <OwnSosBannerRow session={session} />}
      {alerts.map((alert) => (
        <IncomingSosBannerRow key={alert.key} alert={alert} />
      ))}
    </ScrollView>
  )
}

const createStyles = ({ colors }) => ({
  banner: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.backdrop,
    backgroundColor: colors.sos
  }
})
