import { FlashList } from '@shopify/flash-list'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const getEntryId = (entry) => entry.id

// The rows are sorted by distance, so following one of them would scroll the list as the user walks.
const FIXED_SCROLL_OFFSET = { disabled: true }

export function PanelList(listProps) {
  const insets = useSafeAreaInsets()

  return (
    <FlashList
      keyExtractor={getEntryId}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
      {...listProps}
    />
  )
}
