export function BuyCreditsScreen() {
  return null;
}
