import { ScrollView } from 'react-native'

import { useStyles } from '../../../styles'

export function PanelDetails({ children }) {
  const styles = useStyles(createStyles)
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing(1.5), paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 }
})
