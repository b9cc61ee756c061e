import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import {
  Card,
  IconTile,
  ListRow,
  SectionHeading,
  SettingsSection,
  SignalBars,
  Spinner,
  Text,
  useIsCompact,
  useStyles
} from '../../../ui'

const SIGNAL_GRADES = [
  { minRssi: -65, name: 'strong', level: 4 },
  { minRssi: -80, name: 'good', level: 3 },
  { minRssi: -Infinity, name: 'weak', level: 1 }
]

export function DeviceList({ devices, isScanning, onSelect }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const searchingLabel = t('tracker:pairing.searching')

  if (devices.length === 0) {
    return (
      <Card padded={false}>
        <ListRow
          aria-live="polite"
          leading={<Spinner />}
          title={searchingLabel}
          description={t('tracker:pairing.searchingDetail')}
          style={styles.row}
        />
      </Card>
    )
  }

  const searchIndicator = isScanning && (
    <View style={styles.inline}>
      <Spinner size={18} />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {searchingLabel}
      </Text>
    </View>
  )

  return (
    <View style={styles.list}>
      <SectionHeading accessory={searchIndicator}>
        {t('tracker:pairing.count', { count: devices.length })}
      </SectionHeading>
      <SettingsSection dividerInset={isCompact ? 16 : 80}>
        {devices.map((device) => {
          const grade = SIGNAL_GRADES.find(({ minRssi }) => device.rssi >= minRssi)
          const signal = t(`tracker:signal.${grade.name}`, { rssi: device.rssi })
          return (
            <ListRow
              key={device.id}
              leading={!isCompact && <IconTile icon="radio-handheld" tone="radio" />}
              title={device.name}
              description={
                <View style={styles.inline}>
                  <SignalBars level={grade.level} />
                  <Text color="onSurfaceVariant" style={styles.signal}>
                    {signal}
                  </Text>
                </View>
              }
              label={`${device.name}, ${signal}`}
              onPress={() => onSelect(device)}
              style={styles.row}
            />
          )
        })}
      </SettingsSection>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  list: { gap: spacing(1) },
  row: { minHeight: 76 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  signal: { flexShrink: 1 }
})
