export { BuyCreditsScreen } from './screens/BuyCreditsScreen';
export { CreditsScreen } from './screens/CreditsScreen';
export function useUnfinishedPurchases() {}
