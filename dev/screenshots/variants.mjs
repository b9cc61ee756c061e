const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 44, bottom: 20 },
  language: 'en',
  fontScale: 1
}

export const VARIANTS = {
  light: { ...REGULAR_PHONE, colorScheme: 'light' },
  dark: { ...REGULAR_PHONE, colorScheme: 'dark' },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    language: 'de',
    fontScale: 1.3,
    colorScheme: 'light'
  }
}
