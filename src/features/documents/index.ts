export { useDocumentsQuery } from './hooks/useDocumentsQuery';
export { DocumentsScreen } from './screens/DocumentsScreen';
export { EstimateReviewScreen } from './screens/EstimateReviewScreen';
export { FileViewerScreen } from './screens/FileViewerScreen';
