/** Colour token pairs for tinted containers. */
export const TONES = {
  primary: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  muted: { background: 'surfaceVariant', content: 'onSurfaceVariant' },
  internet: { background: 'internetContainer', content: 'onInternetContainer' },
  radio: { background: 'radioContainer', content: 'onRadioContainer' },
  sos: { background: 'sosContainer', content: 'onSosContainer' },
  error: { background: 'errorContainer', content: 'onErrorContainer' }
}
