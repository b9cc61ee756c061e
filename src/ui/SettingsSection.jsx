import { Children, Fragment } from 'react'
import { View } from 'react-native'

import { useStyles } from '../styles'
import { Card } from './Card'
import { Divider } from './Divider'
import { SectionHeading } from './SectionHeading'

export function SettingsSection({ title, accessory, dividerInset = 56, style, children }) {
  const styles = useStyles(createStyles)

  return (
    <View style={style}>
      {title && (
        <SectionHeading accessory={accessory} style={styles.heading}>
          {title}
        </SectionHeading>
      )}
      <Card padded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { paddingHorizontal: 16, marginBottom: spacing(0.75) }
})
