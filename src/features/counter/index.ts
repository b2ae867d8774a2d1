export { getCounterQueryOptions } from './hooks/counterQueryOptions';
export { CounterScreen } from './screens/CounterScreen';
