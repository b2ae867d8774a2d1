export { CounterPreviewScreen } from './screens/CounterPreviewScreen';
export { SendScreen } from './screens/SendScreen';
