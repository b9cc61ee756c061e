export function createFakeLocale() {
  let languageCodes = ['en']
  let countryCode = 'IT'

  return {
    getLanguageCodes: () => languageCodes,
    getCountryCode: () => countryCode,

    setLanguageCodes(codes) {
      languageCodes = codes
    },
    setCountryCode(code) {
      countryCode = code
    }
  }
}
