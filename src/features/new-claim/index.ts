export { ConfirmPropertyScreen } from './screens/ConfirmPropertyScreen';
export { NewClaimScreen } from './screens/NewClaimScreen';
