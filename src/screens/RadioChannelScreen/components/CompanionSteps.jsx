import { useTranslation } from 'react-i18next'

import { ListRow, SettingsSection } from '../../../ui'
import { describePreset, describeRegion } from '../../../ui/tracker'

export function CompanionSteps({ network: { region, preset } }) {
  const { t } = useTranslation()

  return (
    <SettingsSection title={t('tracker:radioChannel.steps')}>
      <ListRow
        icon="numeric-1-circle"
        title={t('tracker:radioChannel.scan')}
        description={t('tracker:radioChannel.scanDetail')}
      />
      <ListRow
        icon="numeric-2-circle"
        title={t('tracker:radioChannel.match')}
        description={`${describeRegion(t, region)} · ${describePreset(t, preset)}`}
      />
      <ListRow
        icon="numeric-3-circle"
        title={t('tracker:radioChannel.greet')}
        description={t('tracker:radioChannel.greetDetail')}
      />
    </SettingsSection>
  )
}
