export { CounterScreen } from './screens/CounterScreen';
