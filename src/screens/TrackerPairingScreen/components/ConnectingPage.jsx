import { useTranslation } from 'react-i18next'

import { Button, Card, ListRow, SettingsSection, Spinner, useBackHandler } from '../../../ui'
import { PairingLayout } from './PairingLayout'

export function ConnectingPage({ name, onCancel }) {
  const { t } = useTranslation()
  useBackHandler(true, onCancel)

  return (
    <PairingLayout
      title={t('tracker:pairing.connecting.title')}
      message={t('tracker:pairing.connecting.message')}
      onBack={onCancel}
      footer={<Button label={t('common:actions.cancel')} variant="outlined" onPress={onCancel} />}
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
    </PairingLayout>
  )
}
