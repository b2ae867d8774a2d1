import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AddressSuggestion, ClaimInput, Language } from '../api';

export type HomeTabParamList = {
  Claims: undefined;
  Credits: undefined;
  Settings: undefined;
};

export type ClaimTabParamList = {
  Documents: undefined;
  RoofQuestions: undefined;
  Findings: undefined;
  Counter: undefined;
  Photos: undefined;
  Send: undefined;
  Timeline: undefined;
};

export type ClaimTabName = keyof ClaimTabParamList;

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  NewClaim: undefined;
  ConfirmProperty: { claimInput: ClaimInput & { address: string }; location?: AddressSuggestion };
  /** Without `screen`, the claim opens on the tab that needs attention. */
  ClaimDetail: { claimId: string; screen?: ClaimTabName };
  EstimateReview: { claimId: string; documentId: string };
  FileViewer: { title: string; fileIds: string[] };
  CounterPreview: { claimId: string; language: Language };
  /** The Credits screen over a claim, to which a purchase returns. */
  BuyCredits: undefined;
  CompanyDetails: undefined;
  Prices: undefined;
};

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

export function useRouteParams<Name extends keyof RootStackParamList>() {
  return useRoute<RouteProp<RootStackParamList, Name>>().params as RootStackParamList[Name];
}
