import { fireEvent, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { createFakeTerrainMap } from '../../../dev/fakes/map'
import { addMappedGroup, OWN_POSITION, SAMPLE_MEMBERS } from '../../../dev/sampleMaps'
import { getMapWidth, layOutMap, withinMap } from '../../../test/support/maps'
import { createScreenWorld } from '../../../test/support/screens'

import { TILE_TIMEOUT_MS } from './hooks/useMapLayer'

let world, phone, groupId

async function showMap({ members, ...phoneOptions } = {}) {
  phone = await world.addPhone({ name: 'Giulia', ...phoneOptions })
  groupId = await addMappedGroup(phone, members)
  await world.show(phone, 'GroupMap', { groupId })
  await layOutMap(world)
}

const queryMarker = (name) => withinMap().queryByRole('button', { name })
const getMapKilometers = () => parseFloat(getMapWidth())

// The first event activates the gesture and the second updates it.
const performGesture = (testId, start, update) =>
  world.run(() => fireGestureHandler(getByGestureTestId(testId), [start, start, update, update]))
const dragFarAway = () => performGesture('map-pan', { translationX: 0 }, { translationX: 2000 })

beforeEach(() => {
  world = createScreenWorld()
})

describe('the grid map', () => {
  it('halves the area in view with the zoom button', async () => {
    await showMap()
    const initialKilometers = getMapKilometers()

    await world.press('Zoom in')

    expect(getMapKilometers() / initialKilometers).toBeCloseTo(0.5, 1)
  })

  it('zooms with a pinch', async () => {
    await showMap()
    const initialKilometers = getMapKilometers()

    await performGesture('map-pinch', { scale: 1 }, { scale: 0.5, focalX: 195, focalY: 200 })

    expect(getMapKilometers() / initialKilometers).toBeCloseTo(2, 1)
  })

  it('pans with a drag', async () => {
    await showMap()

    await dragFarAway()

    expect(queryMarker(/^Marco/)).toBeNull()
  })

  it('pans with a screen reader action', async () => {
    await showMap()

    await world.run(() =>
      fireEvent(screen.getByLabelText(/^Map, north/), 'accessibilityAction', { nativeEvent: { actionName: 'south' } })
    )

    expect([queryMarker(/^Marco/), queryMarker(/^Pierre/)]).toEqual([null, expect.anything()])
  })

  it('stays where the user dragged it when a new fix arrives', async () => {
    await showMap()
    await dragFarAway()

    await world.run(() => phone.platform.location.setPosition({ ...OWN_POSITION, lat: 46.5 }))

    expect(queryMarker(/^Marco/)).toBeNull()
  })

  it('returns to all positions on request', async () => {
    await showMap()
    await dragFarAway()

    await world.press('Show all positions')

    expect(queryMarker(/^Marco/)).toBeOnTheScreen()
  })

  it('returns to the user on request', async () => {
    await showMap()
    await dragFarAway()

    await world.press('Centre on my position')

    expect(withinMap().getByText('You', { includeHiddenElements: true })).toBeTruthy()
  })

  it('separates a cluster that is pressed', async () => {
    await showMap()

    await world.press('2 close together, including Lena')

    expect([queryMarker(/^Lena/), queryMarker(/^Inés/)]).not.toContain(null)
  })

  it('selects a member of a cluster that cannot be separated', async () => {
    await showMap({ members: ['Lena', 'Inés'].map((name) => ({ ...SAMPLE_MEMBERS[1], name })) })

    await world.press('2 close together, including Lena')

    expect(screen.getByRole('heading', { name: 'Lena' })).toBeOnTheScreen()
  })

  it('offers no terrain in a build without a Maps key', async () => {
    await showMap()

    expect(screen.queryByRole('button', { name: 'Show the terrain map' })).toBeNull()
  })
})

describe('in a build with a Maps key', () => {
  let TerrainMap

  async function showTerrain(phoneOptions) {
    TerrainMap = createFakeTerrainMap()
    await showMap({ adapters: { TerrainMap }, ...phoneOptions })
  }

  async function viewOnlineThenDisconnect() {
    await showTerrain()
    await world.run(TerrainMap.finishLoading)
    await world.run(() => phone.setInternet(false))
  }

  const isGrey = ({ lat, lon }) =>
    TerrainMap.listRectangles().some(
      ({ north, west, south, east }) => lat < north && lat > south && lon > west && lon < east
    )

  it('keeps the terrain map once its tiles have loaded', async () => {
    await showTerrain()
    await world.run(TerrainMap.finishLoading)

    await world.advance(TILE_TIMEOUT_MS)

    expect(TerrainMap.isMounted()).toBe(true)
  })

  it('shows the grid map when the tiles do not load', async () => {
    await showTerrain()

    await world.advance(TILE_TIMEOUT_MS)

    expect(TerrainMap.isMounted()).toBe(false)
    expect(screen.getByText('Terrain did not load')).toBeOnTheScreen()
  })

  it('tries the terrain map again on request', async () => {
    await showTerrain()
    await world.advance(TILE_TIMEOUT_MS)

    await world.press('Show the terrain map')

    expect(TerrainMap.isMounted()).toBe(true)
  })

  it('remembers the choice of the grid map', async () => {
    await showTerrain()
    await world.press('Show the grid map')

    screen.unmount()
    await phone.restart()
    await world.show(phone, 'GroupMap', { groupId })
    await layOutMap(world)

    expect(screen.getByRole('button', { name: 'Show the terrain map' })).toBeOnTheScreen()
    expect(screen.queryByText('Terrain did not load')).toBeNull()
  })

  it('moves the terrain map with the buttons', async () => {
    await showTerrain()

    await world.press('Centre on my position')

    const { east, west } = TerrainMap.getBounds()
    expect((east + west) / 2).toBeCloseTo(OWN_POSITION.lon, 6)
  })

  it('does not move the terrain map when a fix arrives during a drag', async () => {
    await showTerrain()
    const bounds = TerrainMap.getBounds()

    await world.run(TerrainMap.startDrag)
    await world.run(() => phone.platform.location.setPosition({ ...OWN_POSITION, lat: 46.48 }))

    expect(TerrainMap.getBounds()).toEqual(bounds)
  })

  it('shows the grid map offline in an area that was never viewed', async () => {
    await showTerrain({ hasInternet: false })

    expect(TerrainMap.isMounted()).toBe(false)
    expect(screen.getByText('Area not saved')).toBeOnTheScreen()
  })

  it('does not count an area as viewed before its tiles have loaded', async () => {
    await showTerrain()

    await world.run(() => phone.setInternet(false))

    expect(TerrainMap.isMounted()).toBe(false)
  })

  it('leaves a viewed area clear offline', async () => {
    await viewOnlineThenDisconnect()

    expect(isGrey(OWN_POSITION)).toBe(false)
  })

  it('greys out an area offline that was never viewed', async () => {
    await viewOnlineThenDisconnect()

    await world.run(() => TerrainMap.dragTo({ north: 46.52, west: 12.2, south: 46.5, east: 12.23 }))

    expect(isGrey({ lat: 46.51, lon: 12.21 })).toBe(true)
  })
})
