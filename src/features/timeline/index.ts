export { useComparisonQuery } from './hooks/useComparisonQuery';
export { TimelineScreen } from './screens/TimelineScreen';
