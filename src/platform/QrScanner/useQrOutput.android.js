import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'

// A new array would recreate the output on every render.
const BARCODE_FORMATS = ['qr-code']

export function useQrOutput({ onScan, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => barcodes.forEach(({ rawValue }) => rawValue && onScan(rawValue)),
    onError
  })
}
