export { PermissionsStep } from './PermissionsStep'
export { WelcomeStep } from './WelcomeStep'
