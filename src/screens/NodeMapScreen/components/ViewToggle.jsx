import { useTranslation } from 'react-i18next'

import { IconButton, SegmentedChoice, useIsCompact } from '../../../ui'

const TOGGLE_STYLE = { minWidth: 190 }

export function ViewToggle({ isList, onChange }) {
  const { t } = useTranslation()
  const isCompact = useIsCompact()

  if (isCompact) {
    return (
      <IconButton
        icon={isList ? 'map-outline' : 'format-list-bulleted'}
        label={isList ? t('maps:view.showMap') : t('maps:view.showList')}
        color="onPrimaryContainer"
        backgroundColor="primaryContainer"
        onPress={() => onChange(!isList)}
      />
    )
  }
  return (
    <SegmentedChoice
      label={t('maps:view.label')}
      options={[
        { value: false, label: t('maps:view.map'), icon: 'map-outline' },
        { value: true, label: t('maps:view.list'), icon: 'format-list-bulleted' }
      ]}
      value={isList}
      onChange={onChange}
      style={TOGGLE_STYLE}
    />
  )
}
