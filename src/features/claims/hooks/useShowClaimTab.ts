import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import type { ClaimTabName, ClaimTabParamList } from '../../../shared/navigation';

/** For a claim's tab: returns a function that switches to another one. */
export function useShowClaimTab(): (tab: ClaimTabName) => void {
  const navigation = useNavigation<BottomTabNavigationProp<ClaimTabParamList>>();
  return tab => navigation.jumpTo(tab);
}
