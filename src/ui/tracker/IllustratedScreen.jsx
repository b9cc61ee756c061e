import { View } from 'react-native'

import { Illustration, Screen, useIsCompact, useStyles } from '..'
import { PageIntro } from './PageIntro'

/** A page under the tracker illustration. `actions` sit at the bottom, and scroll with the content when it is long. */
export function IllustratedScreen({ header, title, message, actions, children }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <Screen header={header} padded={false}>
      {!isCompact && <Illustration name="tracker" />}
      <View style={[styles.body, isCompact && styles.compactBody]}>
        <PageIntro title={title} message={message} />
        {children}
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  body: { flexGrow: 1, gap: spacing(2), paddingHorizontal: 16 },
  compactBody: { paddingTop: spacing(2) },
  actions: { gap: spacing(1), marginTop: 'auto' }
})
