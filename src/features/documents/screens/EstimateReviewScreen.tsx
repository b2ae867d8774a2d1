export function EstimateReviewScreen() {
  return null;
}
