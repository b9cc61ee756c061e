/** The presets that the composer offers, in order. */
export const QUICK_MESSAGES = [
  { key: 'ok', icon: 'thumb-up-outline' },
  { key: 'on_my_way', icon: 'walk' },
  { key: 'stop', icon: 'hand-back-right-outline' },
  { key: 'wait', icon: 'timer-sand' },
  { key: 'taking_break', icon: 'coffee-outline' },
  { key: 'arrived', icon: 'flag-checkered' },
  { key: 'need_water', icon: 'water-outline' }
]

/** Icons by preset key. `called_112` is offered only as a reply to an SOS. */
export const QUICK_MESSAGE_ICONS = {
  ...Object.fromEntries(QUICK_MESSAGES.map(({ key, icon }) => [key, icon])),
  called_112: 'phone'
}

export const QUICK_MESSAGE_KEYS = Object.keys(QUICK_MESSAGE_ICONS)
