import { useTranslation } from 'react-i18next'

import { ListRow, SettingsSection } from '..'
import { describePreset, describeRegion } from './descriptions'

/** `children` are further rows. */
export function NetworkSection({ region, preset, children }) {
  const { t } = useTranslation()

  return (
    <SettingsSection title={t('tracker:network.title')}>
      <ListRow icon="earth" title={t('tracker:network.region')} description={describeRegion(t, region)} />
      {preset && (
        <ListRow icon="sine-wave" title={t('tracker:network.preset')} description={describePreset(t, preset)} />
      )}
      {children}
    </SettingsSection>
  )
}
