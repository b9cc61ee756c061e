import { useTranslation } from 'react-i18next'

import { AppHeader, Button, Card, ListRow, SettingsSection, Spinner, useBackHandler, useIsCompact } from '../../../ui'
import { IllustratedScreen } from '../../../ui/tracker'

export function ConnectingPage({ name, onCancel }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()
  useBackHandler(true, onCancel)

  return (
    <IllustratedScreen
      header={<AppHeader title={t('tracker:pairing.title')} onBack={onCancel} />}
      title={t('tracker:pairing.connecting.title')}
      message={!isCompact && t('tracker:pairing.connecting.message')}
      actions={<Button label={t('common:actions.cancel')} variant="outlined" onPress={onCancel} />}
    >
      <Card tone="selected" padded={false}>
        <ListRow aria-live="polite" leading={<Spinner />} title={name} description={t('tracker:status.connecting')} />
      </Card>
      <SettingsSection title={t('tracker:pairing.pin.title')}>
        <ListRow
          icon="dialpad"
          title={t('tracker:pairing.pin.withScreen')}
          description={t('tracker:pairing.pin.withScreenDetail')}
        />
        <ListRow
          icon="monitor-off"
          title={t('tracker:pairing.pin.withoutScreen')}
          description={t('tracker:pairing.pin.withoutScreenDetail')}
        />
      </SettingsSection>
    </IllustratedScreen>
  )
}
