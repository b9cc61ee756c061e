export { LicensesScreen } from './LicensesScreen'
