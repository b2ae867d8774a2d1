export { useUnfinishedPurchases } from './hooks/useUnfinishedPurchases';
export { BuyCreditsScreen } from './screens/BuyCreditsScreen';
export { CreditsScreen } from './screens/CreditsScreen';
