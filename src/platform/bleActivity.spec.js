import { withActivityListener } from './bleActivity'

it.each(['onData', 'onDisconnect'])('reports activity before it calls %s', (callbackName) => {
  const calls = []
  const ble = { connect: (id, options) => options[callbackName]() }

  withActivityListener(ble, () => calls.push('onActivity')).connect('id', {
    onData: () => calls.push('onData'),
    onDisconnect: () => calls.push('onDisconnect')
  })

  expect(calls).toEqual(['onActivity', callbackName])
})

it('passes the other connect options on', () => {
  const ble = { connect: jest.fn() }

  withActivityListener(ble, () => {}).connect('id', { isPending: true })

  expect(ble.connect).toHaveBeenCalledWith('id', expect.objectContaining({ isPending: true }))
})
