import { useTranslation } from 'react-i18next'

import { useFormat } from '../../ui'

export function useNodeTexts({ lastHeardAt, snr, rssi }, now) {
  const { t } = useTranslation()
  const { formatAge, formatNumber } = useFormat()

  const measurements = [
    snr !== null && t('maps:nodes.snr', { value: formatNumber(snr, 1) }),
    rssi !== null && t('maps:nodes.rssi', { value: formatNumber(rssi) })
  ].filter(Boolean)

  return {
    heardText:
      lastHeardAt === null ? t('maps:nodes.heardUnknown') : t('maps:nodes.heard', { age: formatAge(lastHeardAt, now) }),
    signalText: measurements.length > 0 ? measurements.join(' · ') : t('maps:nodes.noSignal')
  }
}
