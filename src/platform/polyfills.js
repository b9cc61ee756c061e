// Hermes lacks Intl.PluralRules, which i18next needs. Protobuf needs a TextDecoder that supports `fatal`.
import 'intl-pluralrules'
import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

globalThis.TextDecoder ??= TextDecoder
