export { unitPriceSchema } from './domain/unitPriceSchema';
export { useSavedPriceCount } from './hooks/usePricesQuery';
export { PricesScreen } from './screens/PricesScreen';
