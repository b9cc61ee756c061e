import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useTranslation } from 'react-i18next'

import { BottomSheet, Button, ListRow, SettingsSection, Text, usePlatform, useSingleFlight } from '../../../ui'
import licenses from '../licenses.json'

export function LicenseSection() {
  const { t } = useTranslation()
  const { links } = usePlatform()
  const [openLicense, setOpenLicense] = useState(null)
  const [openLicenseText] = useSingleFlight(() => links.open(`https://spdx.org/licenses/${openLicense.id}.html`), {
    errorMessage: t('common:about.linkFailed')
  })

  return (
    <>
      <SettingsSection title={t('common:about.licenses')} dividerInset={16}>
        <Text color="onSurfaceVariant" style={styles.introduction}>
          {t('common:about.ownLicense')}
        </Text>
        {licenses.map((license) => (
          <ListRow
            key={license.id}
            title={license.name}
            description={t('common:about.workCount', { count: license.works.length })}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </SettingsSection>
      <BottomSheet visible={openLicense !== null} title={openLicense?.name} onDismiss={() => setOpenLicense(null)}>
        <Button
          variant="tonal"
          size="medium"
          icon="open-in-new"
          label={t('common:about.readLicense')}
          onPress={openLicenseText}
        />
        <SettingsSection dividerInset={16}>
          {openLicense?.works.map((work) => (
            <Text key={work} style={styles.work}>
              {work}
            </Text>
          ))}
        </SettingsSection>
      </BottomSheet>
    </>
  )
}

const styles = StyleSheet.create({
  introduction: { padding: 16 },
  work: { paddingHorizontal: 16, paddingVertical: 10 }
})
