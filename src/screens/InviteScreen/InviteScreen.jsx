import { useMemo } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { getInviteLink } from '../../store/groups'
import {
  AppHeader,
  Button,
  Card,
  IconButton,
  IconTile,
  InfoNote,
  ListRow,
  QrCard,
  Screen,
  useGroup,
  useIsCompact,
  useNotice,
  usePlatform,
  useSingleFlight,
  useStyles
} from '../../ui'
import { DoneButton } from './components/DoneButton'
import { JoinedMembersNote } from './components/JoinedMembersNote'

export function InviteScreen({ navigation, route }) {
  const { groupId, isNewGroup = false } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const showNotice = useNotice()
  const { clipboard, share } = usePlatform()
  const group = useGroup(groupId)
  const link = useMemo(() => group && dispatch(getInviteLink(group.id)), [dispatch, group])

  const [shareLink] = useSingleFlight(
    () => share.shareText({ title: group.name, message: t('common:invite.shareMessage', { name: group.name, link }) }),
    { errorMessage: t('common:invite.shareFailed') }
  )

  function copyLink() {
    clipboard.setText(link)
    showNotice(t('common:invite.copied'))
  }

  if (!group) return null

  return (
    <Screen
      padded={false}
      header={
        <AppHeader
          title={t('common:invite.title')}
          subtitle={group.name}
          actions={isNewGroup && <DoneButton onPress={() => navigation.replace('Chat', { groupId })} />}
        />
      }
    >
      <QrCard
        title={group.name}
        caption={t('common:invite.caption')}
        value={link}
        label={t('common:invite.codeLabel', { name: group.name })}
      />
      <View style={styles.details}>
        <JoinedMembersNote groupId={groupId} />
        <View style={styles.shareRow}>
          <Button
            icon="share-variant"
            label={t('common:invite.share')}
            onPress={shareLink}
            style={styles.shareButton}
          />
          <IconButton
            icon="content-copy"
            label={t('common:invite.copy')}
            size={56}
            color="onPrimaryContainer"
            backgroundColor="primaryContainer"
            onPress={copyLink}
          />
        </View>
        <InfoNote icon="lock-outline">{t('common:invite.warning')}</InfoNote>
        <Card padded={false}>
          <ListRow
            leading={!isCompact && <IconTile icon="qrcode" tone="radio" />}
            title={t('common:invite.radioChannel.title')}
            description={t('common:invite.radioChannel.description')}
            onPress={() => navigation.navigate('RadioChannel', { groupId })}
            style={styles.radioChannelRow}
          />
        </Card>
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  details: { gap: spacing(2.5), paddingHorizontal: 16, paddingTop: 4 },
  shareRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  shareButton: { flex: 1 },
  radioChannelRow: { gap: 12, paddingVertical: spacing(1.75) }
})
