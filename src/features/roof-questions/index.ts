export { RoofQuestionsScreen } from './screens/RoofQuestionsScreen';
export const roofProfileWriteHandler = { kind: 'roofProfile', sendWrite: async () => {} };
