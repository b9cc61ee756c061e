module.exports = {
  dependencies: {
    // iOS reads QR codes itself, so only Android links this package and Google's ML Kit with it.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } }
  }
}
