import { useMemo } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { getGroupNetwork } from '../../protocol/meshtastic/network'
import { selectMembers } from '../../store/members'
import { getRadioChannelUrl, selectTracker } from '../../store/tracker'
import {
  AppHeader,
  Button,
  InfoNote,
  QrCard,
  Screen,
  useGroup,
  usePlatform,
  useSingleFlight,
  useStyles
} from '../../ui'
import { RadioNotice } from '../../ui/tracker'
import { CompanionSteps } from './components/CompanionSteps'

export function RadioChannelScreen({ route }) {
  const { groupId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { share } = usePlatform()
  const styles = useStyles(createStyles)
  const group = useGroup(groupId)
  const network = useSelector(
    (state) => getGroupNetwork(selectTracker(state), group, selectMembers(state, groupId)),
    shallowEqual
  )
  const url = useMemo(() => group && dispatch(getRadioChannelUrl(group.id, network)), [dispatch, group, network])
  const [shareUrl] = useSingleFlight(() => share.shareText({ title: group.name, message: url }), {
    errorMessage: t('tracker:radioChannel.shareFailed')
  })
  if (!group) return null

  return (
    <Screen header={<AppHeader title={t('tracker:radioChannel.title')} subtitle={group.name} />} padded={false}>
      <QrCard
        title={t('tracker:radioChannel.heading')}
        caption={t('tracker:radioChannel.caption', { name: group.radioChannelName })}
        value={url}
        label={t('tracker:radioChannel.qrLabel', { name: group.name })}
      />
      <View style={styles.body}>
        <CompanionSteps network={network} />
        <RadioNotice groupId={groupId} />
        <Button label={t('tracker:radioChannel.share')} icon="share-variant" variant="outlined" onPress={shareUrl} />
        <InfoNote icon="lock-outline">{t('tracker:radioChannel.privacy')}</InfoNote>
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  body: { gap: spacing(2), paddingHorizontal: 16 }
})
