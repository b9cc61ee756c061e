import { useTranslation } from 'react-i18next'

import { useNotice, usePlatform } from '..'

export function useOpenLink() {
  const { t } = useTranslation()
  const { links } = usePlatform()
  const showNotice = useNotice()

  return (url) => links.open(url).catch(() => showNotice(t('chat:link.failed')))
}
