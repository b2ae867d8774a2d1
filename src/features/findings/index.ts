export { FindingsScreen } from './screens/FindingsScreen';
