import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClaimsScreen } from '../../features/claims';
import { CreditsScreen } from '../../features/credits';
import { SettingsScreen } from '../../features/settings';
import type { HomeTabParamList } from '../../shared/navigation';
import { useTheme } from '../../shared/theme/useTheme';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height. iOS shows an enlarged label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarLabelStyle: { fontSize: 12, fontWeight: '600', lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen
        name="Claims"
        component={ClaimsScreen}
        options={createTabOptions(t('tabs.claims'), House)}
      />
      <Tab.Screen
        name="Credits"
        component={CreditsScreen}
        options={createTabOptions(t('tabs.credits'), Coins)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}

function createTabOptions(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Glyph color={color} />,
  };
}
