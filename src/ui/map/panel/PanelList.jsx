import { Fragment } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { FlashList } from '@shopify/flash-list'

// A list up to this long may be shorter than the panel, which then leaves the rest to the map.
const MAX_SHORT_LIST_LENGTH = 5

// The rows are sorted by distance, so following one of them would scroll the list as the user walks.
const FIXED_SCROLL_OFFSET = { disabled: true }

export function PanelList({ entries, renderEntry, header }) {
  if (entries.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {header}
        {entries.map((entry) => (
          <Fragment key={entry.id}>{renderEntry(entry)}</Fragment>
        ))}
      </ScrollView>
    )
  }

  return (
    <View style={styles.longList}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => renderEntry(item)}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
  // FlashList has no height of its own. This one exceeds any screen, and shrinks to the panel.
  longList: { height: 2000, flexShrink: 1 }
})
