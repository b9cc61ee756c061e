import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { MAX_GROUP_NAME_LENGTH, validateGroupName } from '../../protocol/names'
import { createGroup } from '../../store/groups'
import {
  AppHeader,
  Button,
  DiscardGuard,
  EmblemCard,
  GroupAvatar,
  IconTile,
  Screen,
  Text,
  TextField,
  useSingleFlight,
  useStyles,
  useValidatedText
} from '../../ui'

export function CreateGroupScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const name = useValidatedText(validateGroupName)
  const [createdGroupId, setCreatedGroupId] = useState(null)

  const [saveGroup, isCreating] = useSingleFlight(
    async (groupName) => setCreatedGroupId(await dispatch(createGroup(groupName))),
    { errorMessages: { tooManyGroups: t('common:errors.tooManyGroups') } }
  )
  const handleSubmit = () => name.submit(saveGroup)

  // In an effect, so that DiscardGuard is off before the screen is replaced.
  useEffect(() => {
    if (createdGroupId) navigation.replace('Invite', { groupId: createdGroupId, isNewGroup: true })
  }, [createdGroupId, navigation])

  const facts = [
    { icon: 'qrcode', tone: 'primary', text: t('common:createGroup.invite') },
    { icon: 'lock-outline', tone: 'primary', text: t('common:createGroup.encrypted') },
    { icon: 'access-point', tone: 'radio', text: t('common:createGroup.radio') }
  ]

  return (
    <Screen
      padded={false}
      header={<AppHeader title={t('common:createGroup.title')} />}
      footer={
        <Button icon="plus" label={t('common:createGroup.action')} isLoading={isCreating} onPress={handleSubmit} />
      }
    >
      <EmblemCard renderEmblem={(size) => <GroupAvatar name={name.value} size={size} />}>
        <TextField
          label={t('common:createGroup.nameLabel')}
          placeholder={t('common:createGroup.namePlaceholder')}
          value={name.text}
          error={name.error && t(`common:createGroup.errors.${name.error}`, { max: MAX_GROUP_NAME_LENGTH })}
          maxCharacterCount={MAX_GROUP_NAME_LENGTH}
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={name.setText}
          onSubmitEditing={handleSubmit}
        />
      </EmblemCard>
      <View style={styles.facts}>
        {facts.map(({ icon, tone, text }) => (
          <View key={icon} style={styles.fact}>
            <IconTile icon={icon} tone={tone} size={44} />
            <Text color="onSurfaceVariant" style={styles.factText}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      <DiscardGuard hasChanges={name.text.trim() !== '' && !createdGroupId} />
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  facts: { gap: spacing(2), paddingHorizontal: 24, paddingTop: spacing(1) },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  factText: { flex: 1 }
})
