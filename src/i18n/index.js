export { createI18n } from './createI18n'
export { describeMessage, getMemberName } from './descriptions'
export { chooseLanguage, LANGUAGES } from './languages'
