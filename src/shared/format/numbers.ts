// Amounts keep the US format in Spanish too. The server does all arithmetic on them.
const moneyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const quantityFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatMoney(amount: string): string {
  return moneyFormat.format(Number(amount));
}

export function formatQuantity(quantity: string | number): string {
  return quantityFormat.format(Number(quantity));
}
