import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function ListRow({
  icon,
  leading,
  title,
  description,
  trailing,
  onPress,
  label,
  disabled,
  style,
  ...viewProps
}) {
  const styles = useStyles(createStyles)
  const rowStyle = [styles.row, disabled && styles.disabled, style]
  const hasChevron = trailing === undefined && onPress !== undefined

  const content = (
    <>
      {icon ? <Icon name={icon} color="primary" /> : leading}
      <View style={styles.texts}>
        <Text variant="titleMedium">{title}</Text>
        {typeof description === 'string' ? <Text color="onSurfaceVariant">{description}</Text> : description}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="onSurfaceVariant" style={styles.chevron} /> : trailing}
    </>
  )

  if (onPress) {
    return (
      <Touchable onPress={onPress} label={label} disabled={disabled} style={rowStyle} {...viewProps}>
        {content}
      </Touchable>
    )
  }
  return (
    <View accessible={label !== undefined} aria-label={label} style={rowStyle} {...viewProps}>
      {content}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: spacing(1) + 1
  },
  texts: { flex: 1 },
  chevron: { marginLeft: -8, marginRight: -4 },
  disabled: { opacity: 0.5 }
})
