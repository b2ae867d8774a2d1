export { ClaimTabBar } from './components/ClaimTabBar';
export { LockedTab } from './components/LockedTab';
export { getInitialTab } from './domain/claimSteps';
export { useCurrentClaim } from './hooks/useCurrentClaim';
export { useShowClaimTab } from './hooks/useShowClaimTab';
export { ClaimDetailScreen } from './screens/ClaimDetailScreen';
export { ClaimsScreen } from './screens/ClaimsScreen';
export { EditClaimSheet } from './components/EditClaimSheet';
export { ClientFields, clientFieldSchemas } from './components/ClientFields';
