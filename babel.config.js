module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Leaves Paper's unused components out of release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } }
}
