import { FlashList } from '@shopify/flash-list'

const getEntryId = (entry) => entry.id

// The rows are sorted by distance, so following one of them would scroll the list as the user walks.
const FIXED_SCROLL_OFFSET = { disabled: true }

export function PanelList(listProps) {
  return <FlashList keyExtractor={getEntryId} maintainVisibleContentPosition={FIXED_SCROLL_OFFSET} {...listProps} />
}
