import { View } from 'react-native'

import { ButtonRow, useStyles } from '../../../ui'
import { NavigateButton } from '../../../ui/map/panel'
import { ReplyButton } from './ReplyButton'

export function AlertActions({ alert, name, position }) {
  const styles = useStyles(createStyles)

  return (
    <View style={styles.actions}>
      <ButtonRow>
        {position && <NavigateButton position={position} name={name} size="large" />}
        <ReplyButton alert={alert} name={name} quickKey="on_my_way" variant="filled" />
      </ButtonRow>
      <ReplyButton alert={alert} name={name} quickKey="called_112" variant="outlined" />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  actions: { gap: spacing(1) }
})
