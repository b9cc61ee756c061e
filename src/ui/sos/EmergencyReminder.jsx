import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Text } from '..'

export function EmergencyReminder() {
  const { t } = useTranslation()

  return (
    <View accessible>
      <Text face="bold" align="center">
        {t('sos:emergency.reminder')}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t('sos:emergency.reminderDetail')}
      </Text>
    </View>
  )
}
