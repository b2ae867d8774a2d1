export { QueuedAnswersNotice } from './components/QueuedAnswersNotice';
export { roofProfileWriteHandler, useQueuedAnswers } from './hooks/useQueuedAnswers';
export { RoofQuestionsScreen } from './screens/RoofQuestionsScreen';
