import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { POSITION_SCHEDULES } from '../../../protocol/meshtastic/setup'
import { Illustration, useStyles } from '../../../ui'
import { OptionCard } from './OptionCard'

const PICTURE_WIDTH = 104

export function StyleQuestion({ style: selectedStyle, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View role="radiogroup" aria-label={t('tracker:questions.style')} style={styles.options}>
      {Object.keys(POSITION_SCHEDULES).map((style) => (
        <OptionCard
          key={style}
          picture={<Illustration name={style} width={PICTURE_WIDTH} style={styles.picture} />}
          title={t(`tracker:styles.${style}`)}
          description={t(`tracker:styleDetails.${style}`)}
          isSelected={style === selectedStyle}
          onPress={() => onChange(style)}
        />
      ))}
    </View>
  )
}

const createStyles = ({ radii, spacing }) => ({
  options: { gap: spacing(1.5) },
  picture: { borderRadius: radii.input }
})
