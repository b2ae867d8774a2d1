export { PhotosScreen } from './screens/PhotosScreen';
export const photoWriteHandler = { kind: 'photo', sendWrite: async () => {} };
