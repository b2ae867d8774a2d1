export function PricesScreen() {
  return null;
}
