import { ScrollView, StyleSheet, View } from 'react-native'

import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectChatList } from '../../store/messages'
import { BrandHeader, Button, Divider, EmptyState, Screen, useIsCompact } from '../../ui'
import { ConnectivityStrip } from './components/ConnectivityStrip'
import { GroupListItem } from './components/GroupListItem'
import { ListFooter } from './components/ListFooter'
import { RidgeBackdrop } from './components/RidgeBackdrop'
import { ToolBar } from './components/ToolBar'

const MAX_SHORT_LIST_LENGTH = 3
// FlashList would otherwise keep the old first row in place when a group moves above it.
const KEEP_SCROLL_OFFSET = { disabled: true }

export function ChatListScreen({ navigation }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  const chats = useSelector(selectChatList)

  return (
    <Screen header={<BrandHeader />} scrollable={false} hasBottomInset={false}>
      {chats.length === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, !isCompact && styles.insetContent]}>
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
        <View style={styles.list}>
          {chats.length <= MAX_SHORT_LIST_LENGTH && !isCompact && <RidgeBackdrop />}
          <FlashList
            data={chats}
            keyExtractor={({ group }) => group.id}
            renderItem={({ item }) => (
              <GroupListItem {...item} onPress={() => navigation.navigate('Chat', { groupId: item.group.id })} />
            )}
            maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
            ItemSeparatorComponent={RowDivider}
            ListFooterComponent={ListFooter}
            contentContainerStyle={styles.listContent}
          />
        </View>
      )}
      <ConnectivityStrip onPress={() => navigation.navigate('Tracker')} />
      <ToolBar />
    </Screen>
  )
}

function RowDivider() {
  return <Divider inset={useIsCompact() ? 72 : 88} />
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  insetContent: { paddingHorizontal: 16 },
  list: { flex: 1 },
  listContent: { paddingTop: 6 }
})
