import { createAction } from '@reduxjs/toolkit'

/** Names a usage event. It is sent only with the user's consent; server/openapi.yaml lists the names. */
export const recordEvent = createAction('statistics/recordEvent')
