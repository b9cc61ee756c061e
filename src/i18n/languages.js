export const DEFAULT_LANGUAGE = 'en'

export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'it', name: 'Italiano' },
  { code: 'de', name: 'Deutsch' },
  { code: 'fr', name: 'Français' },
  { code: 'es', name: 'Español' }
]

/** The first of the device's `languageCodes` that the app supports, else English. */
export const chooseLanguage = (languageCodes) =>
  languageCodes.find((languageCode) => LANGUAGES.some(({ code }) => code === languageCode)) ?? DEFAULT_LANGUAGE
