import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import {
  ClaimDetailScreen,
  ClaimTabBar,
  getNextTab,
  LockedTab,
  useCurrentClaim,
} from '../../features/claims';
import { CounterScreen } from '../../features/counter';
import { DocumentsScreen } from '../../features/documents';
import { FindingsScreen } from '../../features/findings';
import { PhotosScreen } from '../../features/photos';
import { RoofQuestionsScreen } from '../../features/roof-questions';
import { SendScreen } from '../../features/send';
import { TimelineScreen } from '../../features/timeline';
import type { ClaimTabParamList } from '../../shared/navigation';

const Tab = createBottomTabNavigator<ClaimTabParamList>();

export function ClaimNavigator() {
  return (
    <ClaimDetailScreen>
      <ClaimTabs />
    </ClaimDetailScreen>
  );
}

function ClaimTabs() {
  const claim = useCurrentClaim();
  const isOpened = claim.opened_at !== null;
  return (
    <Tab.Navigator
      initialRouteName={getNextTab(claim)}
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tab.Screen name="Documents" component={DocumentsScreen} />
      <Tab.Screen name="RoofQuestions" component={RoofQuestionsScreen} />
      <Tab.Screen name="Findings" component={FindingsScreen} />
      <Tab.Screen name="Counter" component={isOpened ? CounterScreen : LockedTab} />
      <Tab.Screen name="Photos" component={isOpened ? PhotosScreen : LockedTab} />
      <Tab.Screen name="Send" component={isOpened ? SendScreen : LockedTab} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <ClaimTabBar {...props} />;
}
