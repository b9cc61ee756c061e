// Babel options for code that runs in Node without React Native: Jest's `node` project and dev/run.js.
module.exports = {
  configFile: false,
  presets: [
    ['@babel/preset-env', { targets: { node: 'current' } }],
    ['@babel/preset-react', { runtime: 'automatic' }]
  ]
}
