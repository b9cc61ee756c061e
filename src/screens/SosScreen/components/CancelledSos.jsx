import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectContacts } from '../../../store/contacts'
import { selectReach } from '../../../store/messages'
import { selectOwnSosAlert } from '../../../store/sos'
import { Button, Icon, InfoNote, Text, useIsCompact, useStyles } from '../../../ui'
import { SosHero } from '../../../ui/sos'
import { ReachCard } from './ReachCard'
import { TextContactsButton } from './TextContactsButton'

export function CancelledSos({ session, onRestart }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const hasContacts = useSelector(selectContacts).length > 0
  const cancelMessage = useSelector((state) => selectOwnSosAlert(state, session)?.cancel)
  const isAnyonePending = useSelector((state) => {
    if (!cancelMessage) return false
    const { reachedCount, totalCount } = selectReach(state, cancelMessage)
    return reachedCount < totalCount
  })

  return (
    <>
      <SosHero>
        {!isCompact && <Icon name="check-circle-outline" size={56} color="onAppBar" />}
        <View style={styles.texts}>
          <Text role="heading" variant={isCompact ? 'headlineSmall' : 'headlineMedium'} color="onAppBar">
            {t('sos:cancelled.heading')}
          </Text>
          <Text color="onAppBarVariant">{t('sos:cancelled.detail')}</Text>
        </View>
      </SosHero>
      {cancelMessage && (
        <View style={styles.reach}>
          <Text role="heading" variant="titleSmall" style={styles.reachTitle}>
            {t('sos:cancelled.reachTitle')}
          </Text>
          <ReachCard message={cancelMessage} />
        </View>
      )}
      {isAnyonePending && (
        <InfoNote tone="muted" icon="clock-outline">
          {t('sos:cancelled.retryNote')}
        </InfoNote>
      )}
      <InfoNote icon="phone-outline">{t('sos:cancelled.tellOthers')}</InfoNote>
      <View style={styles.actions}>
        {hasContacts && <TextContactsButton isCancellation />}
        <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        <Button variant="text" label={t('sos:cancelled.sendAgain')} onPress={onRestart} />
      </View>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  texts: { flex: 1 },
  reach: { gap: spacing(0.75) },
  reachTitle: { paddingHorizontal: 16 },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing(1) }
})
