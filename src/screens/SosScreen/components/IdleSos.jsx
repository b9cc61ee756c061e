import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectGroupConnectivity } from '../../../store/connectivity'
import { selectMembers } from '../../../store/members'
import { startSos } from '../../../store/sos'
import { Card, InfoNote, Strong, Text, useIsCompact, useSingleFlight, useStyles } from '../../../ui'
import { CallEmergencyButton, ChecklistLink, OwnPositionCard } from '../../../ui/sos'
import { SosHoldButton } from './SosHoldButton'

const MIN_TALL_SCREEN_HEIGHT = 760

export function IdleSos({ group }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const { internet, radio } = useSelector((state) => selectGroupConnectivity(state, group.id))
  const hasMembers = useSelector((state) => selectMembers(state, group.id).length > 0)
  const [sendSos] = useSingleFlight(() => dispatch(startSos(group.id)))

  // On a small screen the position follows the SOS button, which must be in reach without scrolling.
  const isPositionFirst = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT && !isCompact
  const positionCard = <OwnPositionCard title={t('sos:position.readAloud')} />

  return (
    <>
      <Card tone="sos" style={styles.callCard}>
        <Text
          role="heading"
          variant={isCompact ? 'titleSmall' : 'titleLarge'}
          face="slabBold"
          color="onSosContainer"
          align="center"
        >
          {t('sos:emergency.heading')}
        </Text>
        <CallEmergencyButton />
      </Card>
      {isPositionFirst && positionCard}
      <View style={styles.sendArea}>
        <SosHoldButton groupName={group.name} onSend={sendSos} />
        <Text align="center">
          <Strong>{t('sos:hold.instruction')}</Strong> {t('sos:hold.explanation')}
        </Text>
      </View>
      {!internet && !radio && (
        <InfoNote tone="muted" icon="cloud-off-outline">
          {t('sos:idle.noRoute')}
        </InfoNote>
      )}
      {!hasMembers && (
        <InfoNote tone="muted" icon="account-question-outline">
          {t('sos:idle.noMembers')}
        </InfoNote>
      )}
      {!isPositionFirst && positionCard}

      <ChecklistLink />
      <Text color="onSurfaceVariant" align="center">
        {t('sos:emergency.disclaimer')}
      </Text>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  callCard: { gap: spacing(1), paddingTop: spacing(1.5), paddingHorizontal: 14, paddingBottom: 14 },
  sendArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing(1) }
})
