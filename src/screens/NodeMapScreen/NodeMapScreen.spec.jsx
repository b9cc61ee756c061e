import { screen } from '@testing-library/react-native'

import { addNodes, createCrowd } from '../../../dev/sampleMaps'
import { layOutMap, withinMap } from '../../../test/support/maps'
import { createScreenWorld } from '../../../test/support/screens'

let world

async function showMap({ nodes, ...phoneOptions } = {}) {
  const phone = await world.addPhone({ name: 'Giulia', ...phoneOptions })
  addNodes(phone, nodes)
  await world.show(phone, 'NodeMap')
  await layOutMap(world)
}

beforeEach(() => {
  world = createScreenWorld()
})

describe('the node list', () => {
  it('gives the distance, the time last heard and the signal', async () => {
    await showMap()

    expect(
      screen.getByRole('button', { name: 'Lena, 610 m north, Heard 1 min ago, SNR 9.5 dB · -78 dBm' })
    ).toBeOnTheScreen()
  })

  it('shows a dash for a node without a position', async () => {
    await showMap()

    expect(screen.getByRole('button', { name: /^Meshtastic c41e/ })).toHaveTextContent(/—/)
  })

  it('says so when a node has no signal reading', async () => {
    await showMap({ nodes: [{ shortName: 'MQTT', longName: null, ageMinutes: 1, snr: null, rssi: null }] })

    expect(screen.getByText('No signal reading')).toBeOnTheScreen()
  })

  it('replaces the map in the list view', async () => {
    await showMap()

    await world.press('Show the list')

    expect(screen.queryByTestId('trail-map')).toBeNull()
    expect(screen.getByText('Rifugio Cinque Torri')).toBeOnTheScreen()
  })

  it('opens the details of a node, with the relays that its signal passed', async () => {
    await showMap()

    await world.press(/^Marco/)

    expect(screen.getByText('Heard 12 min ago · via 2 relays')).toBeOnTheScreen()
  })
})

describe('with 250 nodes', () => {
  it('mounts a bounded number of symbols', async () => {
    await showMap({ nodes: createCrowd(250, 20_000) })

    expect(withinMap().getAllByRole('button').length).toBeLessThan(45)
  })
})

describe('the header', () => {
  it('says that the nodes are saved ones when no tracker is connected', async () => {
    await showMap()

    expect(screen.getByText('No tracker · saved nodes')).toBeOnTheScreen()
  })

  it('says that the phone is offline', async () => {
    await showMap({ tracker: true, hasInternet: false })

    expect(screen.getByText('Offline · radio still works')).toBeOnTheScreen()
  })
})

describe('without nodes', () => {
  it('explains the wait when a tracker is paired', async () => {
    await showMap({ nodes: [], tracker: true })

    expect(screen.getByText('No radios nearby yet')).toBeOnTheScreen()
  })

  it('offers pairing when there is no tracker', async () => {
    await world.show(await world.addPhone({ name: 'Giulia' }), 'NodeMap')

    expect(screen.getByRole('button', { name: 'Pair a tracker' })).toBeOnTheScreen()
  })
})
