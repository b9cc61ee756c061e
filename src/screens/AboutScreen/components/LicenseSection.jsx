import { StyleSheet } from 'react-native'

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ListRow, SettingsSection, Text } from '../../../ui'

export function LicenseSection() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <SettingsSection title={t('common:about.freeSoftware')} dividerInset={0}>
      <Text color="onSurfaceVariant" style={styles.introduction}>
        {t('common:about.ownLicense')}
      </Text>
      <ListRow
        icon="scale-balance"
        title={t('common:licenses.title')}
        description={t('common:licenses.description')}
        label={t('common:licenses.title')}
        onPress={() => navigation.navigate('Licenses')}
      />
    </SettingsSection>
  )
}

const styles = StyleSheet.create({ introduction: { padding: 16 } })
