import { Dimensions, StyleSheet, Text, TextInput } from 'react-native'

function scaleStyle({ allowFontScaling = true, maxFontSizeMultiplier, style }, fontScale) {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {}
  return [style, fontSize && { fontSize: fontSize * scale }, lineHeight && { lineHeight: lineHeight * scale }]
}

/** react-native-web has no system font scale. This applies one to Text and TextInput, as a phone does. */
export function scaleText(fontScale) {
  const getDimensions = Dimensions.get
  const scaledWindow = { ...getDimensions('window'), fontScale }
  Dimensions.get = (name) => (name === 'window' ? scaledWindow : getDimensions(name))

  for (const component of [Text, TextInput]) {
    const { render } = component
    component.render = (props, ref) => render({ ...props, style: scaleStyle(props, fontScale) }, ref)
  }
}
