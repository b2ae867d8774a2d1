export function RoofQuestionsScreen() {
  return null;
}
