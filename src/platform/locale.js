import { getCountry, getLocales } from 'react-native-localize'

export const locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getCountryCode: () => getCountry()
}
