import { ScrollView, View } from 'react-native'

import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectChatList } from '../../store/messages'
import { BrandHeader, Button, Divider, EmptyState, Icon, Screen, Text, useIsCompact, useStyles } from '../../ui'
import { ConnectivityStrip } from './components/ConnectivityStrip'
import { GroupListItem } from './components/GroupListItem'
import { ToolBar } from './components/ToolBar'

// FlashList would otherwise keep the old first row in place when a group moves above it.
const KEEP_SCROLL_OFFSET = { disabled: true }

export function ChatListScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const chats = useSelector(selectChatList)

  return (
    <Screen header={<BrandHeader />} scrollable={false} hasBottomInset={false}>
      {chats.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            illustration="emptyGroups"
            title={t('common:chatList.empty.title')}
            message={t('common:chatList.empty.message')}
          >
            <Button
              icon="plus"
              label={t('common:createGroup.action')}
              onPress={() => navigation.navigate('CreateGroup')}
            />
            <Button
              variant="outlined"
              icon="qrcode-scan"
              label={t('common:join.title')}
              onPress={() => navigation.navigate('Join')}
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <FlashList
          data={chats}
          keyExtractor={({ group }) => group.id}
          renderItem={({ item }) => (
            <GroupListItem {...item} onPress={() => navigation.navigate('Chat', { groupId: item.group.id })} />
          )}
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          ItemSeparatorComponent={RowDivider}
          ListFooterComponent={EncryptionNote}
          contentContainerStyle={styles.listContent}
        />
      )}
      <ConnectivityStrip onPress={() => navigation.navigate('Tracker')} />
      <ToolBar />
    </Screen>
  )
}

function RowDivider() {
  return <Divider inset={useIsCompact() ? 72 : 88} />
}

function EncryptionNote() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.note}>
      <Icon name="lock-outline" size={16} color="onSurfaceVariant" />
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.noteText}>
        {t('common:chatList.encrypted')}
      </Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  emptyContent: { flexGrow: 1, paddingHorizontal: 16 },
  listContent: { paddingTop: 6 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: spacing(3)
  },
  noteText: { flexShrink: 1 }
})
