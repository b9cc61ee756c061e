import { render, waitFor } from '@testing-library/react-native'

import { QrScanner } from '../../../src/platform/QrScanner'
import { useQrOutput } from '../../../src/platform/QrScanner/useQrOutput'

const INVITE_LINK = 'https://cordata.example/join#abc'

let mockSession

// The JavaScript of VisionCamera and its barcode scanner runs for real, on fakes for their native objects.
jest.mock('react-native-nitro-modules', () => {
  const hybridObjects = {
    CameraFactory: {
      createCameraSession: async () => mockSession,
      createDeviceFactory: async () => ({ cameraDevices: [], addOnCameraDevicesChangedListener() {} }),
      createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
      createPreviewOutput: () => ({}),
      createObjectOutput({ enabledObjectTypes }) {
        const output = {
          codeTypes: enabledObjectTypes,
          setOnObjectsScannedCallback(callback) {
            output.scan = (texts) => callback(texts.map((value) => ({ type: 'qr', value })))
          }
        }
        return output
      }
    },
    BarcodeScannerFactory: {
      createBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned }) => ({
        codeTypes: barcodeFormats,
        scan: (texts) => onBarcodeScanned(texts.map((rawValue) => ({ format: 'qr-code', rawValue })))
      })
    }
  }
  return {
    NitroModules: { createHybridObject: (name) => hybridObjects[name] },
    getHostComponent: (name) => name,
    callback: (callback) => callback
  }
})

// Metro picks the file by platform. Jest always picks the iOS one.
jest.mock('../../../src/platform/QrScanner/useQrOutput', () => ({ useQrOutput: jest.fn() }))

function createSession() {
  const addListener = () => ({ remove() {} })
  const session = {
    isRunning: false,
    configure: jest.fn(async () => [{ configure: async () => {}, dispose() {} }]),
    start: async () => (session.isRunning = true),
    stop: async () => (session.isRunning = false),
    addOnErrorListener: addListener
  }
  return session
}

const getConnection = () => mockSession.configure.mock.lastCall[0][0]
const getQrOutput = () => getConnection().outputs.find(({ output }) => output.scan).output

async function renderRunningScanner(props) {
  const createScanner = (changes) => <QrScanner isActive onScan={() => {}} onError={() => {}} {...props} {...changes} />
  const { rerender, unmount } = render(createScanner())
  await waitFor(() => expect(mockSession.isRunning).toBe(true))
  return { updateProps: (changes) => rerender(createScanner(changes)), unmount }
}

describe.each([
  ['android', 'qr-code'],
  ['ios', 'qr']
])('QrScanner on %s', (os, codeType) => {
  beforeEach(() => {
    mockSession = createSession()
    useQrOutput.mockImplementation(jest.requireActual(`../../../src/platform/QrScanner/useQrOutput.${os}`).useQrOutput)
  })

  it('looks for QR codes with the back camera', async () => {
    await renderRunningScanner()

    expect([getConnection().input, getQrOutput().codeTypes]).toEqual(['back', [codeType]])
  })

  it('reports each code that holds text', async () => {
    const onScan = jest.fn()
    await renderRunningScanner({ onScan })

    getQrOutput().scan([undefined, INVITE_LINK])

    expect(onScan.mock.calls).toEqual([[INVITE_LINK]])
  })

  it('calls the latest onScan', async () => {
    const onScan = jest.fn()
    const { updateProps } = await renderRunningScanner()

    updateProps({ onScan })
    getQrOutput().scan([INVITE_LINK])

    expect(onScan).toHaveBeenCalledWith(INVITE_LINK)
  })

  it('does not reconfigure the camera for new callbacks', async () => {
    const { updateProps } = await renderRunningScanner()

    updateProps({ onScan() {}, onError() {} })

    expect(mockSession.configure).toHaveBeenCalledTimes(1)
  })

  it('stops the camera while it is inactive', async () => {
    const { updateProps } = await renderRunningScanner()

    updateProps({ isActive: false })

    expect(mockSession.isRunning).toBe(false)
  })

  it('stops the camera on unmounting', async () => {
    const { unmount } = await renderRunningScanner()

    unmount()

    expect(mockSession.isRunning).toBe(false)
  })

  it('reports a camera that cannot start', async () => {
    const error = new Error('No back camera')
    const onError = jest.fn()
    mockSession.configure.mockRejectedValueOnce(error)

    render(<QrScanner isActive onScan={() => {}} onError={onError} />)

    await waitFor(() => expect(onError).toHaveBeenCalledWith(error))
  })
})
