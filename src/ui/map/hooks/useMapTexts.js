import { useMemo } from 'react'

import { useTranslation } from 'react-i18next'

import { useFormat } from '../..'

const HEMISPHERES = { lat: ['n', 's'], lon: ['e', 'w'] }

export function useMapTexts() {
  const { t } = useTranslation()
  const { formatDistance } = useFormat()

  return useMemo(
    () => ({
      formatDistance,
      formatAxis(degrees, axis, decimalCount) {
        const hemisphere = HEMISPHERES[axis][degrees < 0 ? 1 : 0]
        return `${Math.abs(degrees).toFixed(decimalCount)}° ${t(`sos:hemisphere.${hemisphere}`)}`
      },
      describeCluster({ markers }) {
        const [{ name, detail, accessibilityLabel }] = markers
        if (markers.length > 1) return t('maps:map.cluster', { total: markers.length, name })
        return accessibilityLabel ?? [name, detail].filter(Boolean).join(', ')
      }
    }),
    [t, formatDistance]
  )
}
