import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectMembers } from '../../store/members'
import {
  AppHeader,
  Button,
  ButtonRow,
  EmblemCard,
  GroupAvatar,
  InfoNote,
  ListRow,
  Screen,
  SettingsSection,
  Text,
  useGroup,
  useIsCompact,
  useStyles
} from '../../ui'
import { LeaveGroupDialog } from '../../ui/dialogs'
import { RadioNotice } from '../../ui/tracker'
import { MemberRow } from './components/MemberRow'
import { MuteRow } from './components/MuteRow'
import { OwnRow } from './components/OwnRow'

export function GroupInfoScreen({ navigation, route }) {
  const { groupId } = route.params
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const group = useGroup(groupId)
  const members = useSelector((state) => selectMembers(state, groupId))
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false)
  if (!group) return null

  return (
    <Screen padded={false} header={<AppHeader title={t('common:groupInfo.title')} />}>
      <EmblemCard renderEmblem={(size) => <GroupAvatar groupId={groupId} name={group.name} size={size} />}>
        <View>
          <Text role="heading" variant={isCompact ? 'titleLarge' : 'headlineSmall'} face="slabBold" align="center">
            {group.name}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {t('common:groupInfo.memberCount', { count: members.length + 1 })}
          </Text>
        </View>
        <ButtonRow>
          <Button
            size="medium"
            icon="account-plus-outline"
            label={t('common:invite.title')}
            onPress={() => navigation.navigate('Invite', { groupId })}
          />
          <Button
            variant="tonal"
            size="medium"
            icon="map-outline"
            label={t('common:groupInfo.map')}
            onPress={() => navigation.navigate('GroupMap', { groupId })}
          />
        </ButtonRow>
      </EmblemCard>
      <View style={styles.sections}>
        <RadioNotice groupId={groupId} />
        <SettingsSection>
          <MuteRow group={group} />
        </SettingsSection>
        <SettingsSection title={t('common:groupInfo.members')} dividerInset={72}>
          <OwnRow group={group} />
          {members.map((member) => (
            <MemberRow key={member.memberId} groupId={groupId} member={member} />
          ))}
        </SettingsSection>
        {members.length === 0 && (
          <InfoNote icon="account-multiple-plus-outline">{t('common:groupInfo.alone')}</InfoNote>
        )}
        <SettingsSection>
          <ListRow icon="exit-to-app" title={t('common:leave.action')} onPress={() => setIsConfirmingLeave(true)} />
        </SettingsSection>
      </View>
      <LeaveGroupDialog group={isConfirmingLeave ? group : null} onDismiss={() => setIsConfirmingLeave(false)} />
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  sections: { gap: spacing(2), paddingHorizontal: 16 }
})
