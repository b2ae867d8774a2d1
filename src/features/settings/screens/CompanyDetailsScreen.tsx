export function CompanyDetailsScreen() {
  return null;
}
