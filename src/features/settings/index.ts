export { CompanyDetailsScreen } from './screens/CompanyDetailsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
