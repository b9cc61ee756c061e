import { createInstance } from 'i18next'

import { DEFAULT_LANGUAGE } from './languages'
import de from './resources/de'
import en from './resources/en'
import es from './resources/es'
import fr from './resources/fr'
import it from './resources/it'

export function createI18n(language) {
  const i18n = createInstance()
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { de, en, es, fr, it },
    defaultNS: 'common',
    initAsync: false,
    // The output is native text, never HTML.
    interpolation: { escapeValue: false }
  })
  return i18n
}
