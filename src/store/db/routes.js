/** The `via_internet` and `via_radio` values for `route`, which may be null. */
export const toRouteColumns = (route) => [Number(route === 'internet'), Number(route === 'radio')]

export const toRoutes = (row) => ['internet', 'radio'].filter((route) => row[`via_${route}`] === 1)
