export { PricesScreen } from './screens/PricesScreen';
