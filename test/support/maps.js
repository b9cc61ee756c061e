import { fireEvent, screen, within } from '@testing-library/react-native'

/** Gives the map a size, which Jest does not compute. */
export const layOutMap = (world) =>
  world.run(() =>
    fireEvent(screen.getByTestId('trail-map'), 'layout', { nativeEvent: { layout: { width: 390, height: 420 } } })
  )

export const withinMap = () => within(screen.getByTestId('trail-map'))

/** The width of the area in view, as the map states it to a screen reader. */
export const getMapWidth = () => screen.getByLabelText(/^Map, north/).props['aria-label'].match(/top, (.*) wide/)[1]
