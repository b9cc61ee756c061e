// The same behaviour from the fake and from GoogleTerrainMap, which runs with the real clustering library
// over a mock of react-native-maps.
import { createRef } from 'react'
import { Text } from 'react-native'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import MapView, { Marker, Polygon } from 'react-native-maps'

import { createFakeTerrainMap } from '../../../dev/fakes/map'
import { createTerrainMap } from '../../../src/platform/map'
import { toBounds, toRegion } from '../../../src/platform/map/regions'

jest.mock('react-native-maps', () => {
  const { Component } = require('react')
  const { Pressable } = require('react-native')

  class MockMapView extends Component {
    animateToRegion = (region) => this.props.onRegionChangeComplete(region, { isGesture: false })
    render = () => this.props.children
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: (props) => <Pressable {...props} />,
    Circle: () => null,
    Polygon: () => null,
    Polyline: () => null,
    PROVIDER_GOOGLE: 'google'
  }
})

const BOUNDS = { north: 46.53125, west: 12, south: 46.5, east: 12.0625 }
const OTHER_BOUNDS = { north: 46.75, west: 11.5, south: 46.5, east: 12 }
const HUT = { lat: 46.51, lon: 12.01 }
const SADDLE = { lat: 46.52, lon: 12.05 }

const getNativeProps = () => screen.UNSAFE_getByType(MapView).props

function createGoogleDriver() {
  return {
    TerrainMap: createTerrainMap(),
    finishMounting: () => getNativeProps().onMapReady(),
    finishLoading: () => getNativeProps().onMapLoaded({ nativeEvent: null }),
    startDrag: () => getNativeProps().onRegionChangeStart(toRegion(BOUNDS), { isGesture: true }),
    dragTo: (bounds) => getNativeProps().onRegionChangeComplete(toRegion(bounds), { isGesture: true }),
    listRectangles: () =>
      screen.UNSAFE_queryAllByType(Polygon).map(({ props: { coordinates } }) => ({
        north: coordinates[0].latitude,
        west: coordinates[0].longitude,
        south: coordinates[2].latitude,
        east: coordinates[2].longitude
      }))
  }
}

function createFakeDriver() {
  const TerrainMap = createFakeTerrainMap()
  return { ...TerrainMap, TerrainMap, finishMounting: () => {} }
}

const createSymbol = (label) => ({ accessibilityLabel: label, contentKey: label, content: <Text>{label}</Text> })
const createMarker = (id, position, isClustered = true) => ({ id, position, isClustered, ...createSymbol(id) })

function renderMap({ TerrainMap }, overrides) {
  const props = {
    ref: createRef(),
    initialBounds: BOUNDS,
    markers: [],
    rectangles: [],
    circles: [],
    line: null,
    getClusterSymbol: (ids) => createSymbol([...ids].sort().join('+')),
    onMarkerPress: jest.fn(),
    onClusterPress: jest.fn(),
    onGestureStart: jest.fn(),
    onBoundsChange: jest.fn(),
    onLoad: jest.fn(),
    ...overrides
  }
  render(<TerrainMap {...props} />)
  return props
}

describe.each([
  ['GoogleTerrainMap', createGoogleDriver],
  ['the fake', createFakeDriver]
])('%s', (_, createDriver) => {
  it('reports a press on a marker by its id', () => {
    const props = renderMap(createDriver(), { markers: [createMarker('lena', HUT), createMarker('marco', SADDLE)] })

    fireEvent.press(screen.getByLabelText('marco'))

    expect(props.onMarkerPress).toHaveBeenCalledWith('marco')
  })

  it('clusters markers at one position and reports their ids', () => {
    const props = renderMap(createDriver(), { markers: [createMarker('lena', HUT), createMarker('marco', HUT)] })

    fireEvent.press(screen.getByLabelText('lena+marco'))

    expect(props.onClusterPress).toHaveBeenCalledWith(expect.arrayContaining(['lena', 'marco']))
  })

  it('keeps a marker out of clusters on request', () => {
    renderMap(createDriver(), { markers: [createMarker('lena', HUT), createMarker('sos', HUT, false)] })

    expect(screen.getByLabelText('sos')).toBeOnTheScreen()
  })

  it('reports the start of a drag', () => {
    const driver = createDriver()
    const props = renderMap(driver)

    driver.startDrag()

    expect(props.onGestureStart).toHaveBeenCalledTimes(1)
  })

  it('reports a drag as a gesture', () => {
    const driver = createDriver()
    const props = renderMap(driver)

    act(() => driver.dragTo(OTHER_BOUNDS))

    expect(props.onBoundsChange).toHaveBeenCalledWith(OTHER_BOUNDS, { isGesture: true })
  })

  it('applies showBounds, also when it is called before the map is ready', () => {
    const driver = createDriver()
    const props = renderMap(driver)

    act(() => props.ref.current.showBounds(OTHER_BOUNDS))
    act(driver.finishMounting)

    expect(props.onBoundsChange.mock.calls).toEqual([[OTHER_BOUNDS, { isGesture: false }]])
  })

  it('reports loaded tiles', () => {
    const driver = createDriver()
    const props = renderMap(driver)

    driver.finishLoading()

    expect(props.onLoad).toHaveBeenCalledTimes(1)
  })

  it('draws the rectangles', () => {
    const driver = createDriver()
    renderMap(driver, { rectangles: [{ id: 'cell', bounds: BOUNDS }] })

    expect(driver.listRectangles()).toEqual([BOUNDS])
  })
})

describe('GoogleTerrainMap alone', () => {
  it("asks for Google's terrain map at the initial bounds", () => {
    renderMap(createGoogleDriver())

    const { provider, mapType, initialRegion } = getNativeProps()

    expect([provider, mapType, toBounds(initialRegion)]).toEqual(['google', 'terrain', BOUNDS])
  })

  it('stops redrawing a marker once it has been drawn', () => {
    renderMap(createGoogleDriver(), { markers: [createMarker('lena', HUT)] })

    act(() => jest.runOnlyPendingTimers())

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false)
  })
})
