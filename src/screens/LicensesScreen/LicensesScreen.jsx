import { useState } from 'react'

import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppHeader, Divider, Screen } from '../../ui'
import { LicenseSheet } from './components/LicenseSheet'
import { WorkRow } from './components/WorkRow'
// Written by `npm run licenses`.
import licenses from './licenses.json'

export function LicensesScreen() {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const [selectedWork, setSelectedWork] = useState(null)
  const subtitle = t('common:licenses.workCount', { count: licenses.works.length })

  return (
    <Screen
      header={<AppHeader title={t('common:licenses.title')} subtitle={subtitle} />}
      scrollable={false}
      hasBottomInset={false}
    >
      <FlashList
        data={licenses.works}
        renderItem={({ item }) => <WorkRow work={item} onPress={() => setSelectedWork(item)} />}
        ItemSeparatorComponent={RowDivider}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
      <LicenseSheet work={selectedWork} texts={licenses.texts} onDismiss={() => setSelectedWork(null)} />
    </Screen>
  )
}

function RowDivider() {
  return <Divider inset={16} />
}
