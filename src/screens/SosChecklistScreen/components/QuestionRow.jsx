import { View } from 'react-native'

import { Icon, useStyles } from '../../../ui'
import { BilingualText } from './BilingualText'

export function QuestionRow({ topic, icon }) {
  const styles = useStyles(createStyles)

  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <BilingualText titleKey={`sos:checklist.question.${topic}`} detailKey={`sos:checklist.hint.${topic}`} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: 16, paddingHorizontal: 16, paddingVertical: spacing(1.5) }
})
