import { ActivityIndicator } from 'react-native'

import { useTranslation } from 'react-i18next'

import { resolveColor, useAppTheme } from '../styles'

export function Spinner({ size = 'small', color = 'primary', style }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()

  return (
    <ActivityIndicator aria-label={t('common:loading')} size={size} color={resolveColor(colors, color)} style={style} />
  )
}
