import { useMemo } from 'react'

import { useTranslation } from 'react-i18next'

import { createFormatter } from '../../tools/format'
import { usePlatform } from './usePlatform'

export function useFormat() {
  const { t, i18n } = useTranslation()
  const { clock } = usePlatform()
  const { language } = i18n
  return useMemo(() => createFormatter({ t, language, clock }), [t, language, clock])
}
