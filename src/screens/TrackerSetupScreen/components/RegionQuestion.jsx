import { useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { DEFAULT_REGION, SETUP_REGIONS } from '../../../protocol/meshtastic/regions'
import { BottomSheet, IconTile, InfoNote, RadioRow, SettingsSection, useStyles } from '../../../ui'
import { describeRegion } from '../../../ui/tracker'
import { OptionCard } from './OptionCard'

const PICTURE_SIZE = 72

export function RegionQuestion({ region, onChange }) {
  const { i18n, t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const isDefault = region === DEFAULT_REGION

  const otherRegions = SETUP_REGIONS.filter(({ name }) => name !== DEFAULT_REGION)
    .map(({ name }) => ({ name, label: describeRegion(t, name) }))
    .sort((left, right) => left.label.localeCompare(right.label, i18n.language))

  function pickRegion(name) {
    setIsPickerOpen(false)
    onChange(name)
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('tracker:questions.region')} style={styles.options}>
        <OptionCard
          picture={<IconTile icon="image-filter-hdr" tone="radio" size={PICTURE_SIZE} />}
          title={t('tracker:areas.EU')}
          description={t('tracker:setup.europeDetail')}
          isSelected={isDefault}
          onPress={() => onChange(DEFAULT_REGION)}
        />
        <OptionCard
          picture={<IconTile icon="earth" tone="radio" size={PICTURE_SIZE} />}
          title={t('tracker:setup.elsewhere')}
          description={isDefault ? t('tracker:setup.elsewhereDetail') : describeRegion(t, region)}
          isSelected={!isDefault}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <InfoNote icon="antenna">{t('tracker:setup.hardwareHint')}</InfoNote>
      <BottomSheet
        visible={isPickerOpen}
        title={t('tracker:setup.pickRegion')}
        onDismiss={() => setIsPickerOpen(false)}
      >
        <SettingsSection dividerInset={16}>
          {otherRegions.map(({ name, label }) => (
            <RadioRow
              key={name}
              title={label}
              label={label}
              isSelected={name === region}
              onPress={() => pickRegion(name)}
            />
          ))}
        </SettingsSection>
      </BottomSheet>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  options: { gap: spacing(1.5) }
})
