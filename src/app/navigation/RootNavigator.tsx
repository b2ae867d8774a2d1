import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen, VerifyCodeScreen } from '../../features/auth';
import { BuyCreditsScreen } from '../../features/credits';
import { EstimateReviewScreen, FileViewerScreen } from '../../features/documents';
import { ConfirmPropertyScreen, NewClaimScreen } from '../../features/new-claim';
import { PricesScreen } from '../../features/prices';
import { CounterPreviewScreen } from '../../features/send';
import { CompanyDetailsScreen } from '../../features/settings';
import type { RootStackParamList } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { useTheme } from '../../shared/theme/useTheme';
import { BackgroundTasks } from '../BackgroundTasks';
import { ClaimNavigator } from './ClaimNavigator';
import { HomeNavigator } from './HomeNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isSignedIn = useSession().userId !== null;
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Home" component={HomeNavigator} />
            <Stack.Screen name="NewClaim" component={NewClaimScreen} />
            <Stack.Screen name="ConfirmProperty" component={ConfirmPropertyScreen} />
            <Stack.Screen
              name="ClaimDetail"
              component={ClaimNavigator}
              getId={({ params }) => params.claimId}
            />
            <Stack.Screen name="EstimateReview" component={EstimateReviewScreen} />
            <Stack.Screen name="FileViewer" component={FileViewerScreen} />
            <Stack.Screen name="CounterPreview" component={CounterPreviewScreen} />
            <Stack.Screen name="BuyCredits" component={BuyCreditsScreen} />
            <Stack.Screen name="CompanyDetails" component={CompanyDetailsScreen} />
            <Stack.Screen name="Prices" component={PricesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </>
        )}
      </Stack.Navigator>
      {isSignedIn && <BackgroundTasks />}
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.border,
      notification: colors.destructive,
    },
  };
}
