export { useSavedPriceCount } from './hooks/usePricesQuery';
export { unitPriceSchema } from './hooks/usePriceForm';
export { PricesScreen } from './screens/PricesScreen';
