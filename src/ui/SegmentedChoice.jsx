import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function SegmentedChoice({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles)

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value
        const icon = isSelected ? 'check' : option.icon
        const color = isSelected ? 'onPrimaryContainer' : 'onSurface'
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, index > 0 && styles.laterSegment, isSelected && styles.selectedSegment]}
          >
            {icon && <Icon name={icon} size={20} color={color} />}
            <Text face="medium" color={color} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, fontScale, radii }) => ({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden'
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    flexBasis: 112 * fontScale,
    minHeight: 48,
    paddingHorizontal: 12
  },
  laterSegment: { borderLeftWidth: 1, borderColor: colors.outline },
  selectedSegment: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 }
})
