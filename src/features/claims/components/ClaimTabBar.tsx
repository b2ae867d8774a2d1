import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ClaimTabName } from '../../../shared/navigation';
import { Icon, Text } from '../../../shared/ui';
import { isStepComplete } from '../domain/claimSteps';
import { useCurrentClaim } from '../hooks/useCurrentClaim';

export function ClaimTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('claims');
  const claim = useCurrentClaim();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabWidths, setTabWidths] = useState<Partial<Record<ClaimTabName, number>>>({});
  const tabs = state.routeNames as ClaimTabName[];

  // The tab before the active one stays in view, which shows that the bar scrolls.
  const hiddenTabs = tabs.slice(0, Math.max(state.index - 1, 0));
  const scrollOffset = hiddenTabs.reduce((sum, tab) => sum + (tabWidths[tab] ?? 0), 0);
  const scrollToActiveTab = useCallback(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);
  useEffect(scrollToActiveTab, [scrollToActiveTab]);

  return (
    <View className="border-b border-border">
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-2.5"
        onLayout={scrollToActiveTab}
      >
        {tabs.map((tab, index) => {
          const isActive = index === state.index;
          const isComplete = isStepComplete(claim, tab);
          const label = t(`tabs.${tab}`);
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-label={isComplete ? t('completedStep', { step: label }) : label}
              aria-selected={isActive}
              className="px-2.5 active:opacity-60"
              onLayout={({ nativeEvent: { layout } }) =>
                setTabWidths(widths => ({ ...widths, [tab]: layout.width }))
              }
              onPress={() => navigation.navigate(tab)}
            >
              <View
                className={clsx(
                  'min-h-12 flex-row items-center gap-1 border-b-[3px]',
                  isActive ? 'border-link' : 'border-transparent',
                )}
              >
                {isComplete && !isActive && <Icon icon={CircleCheck} color="success" size={15} />}
                <Text variant="secondaryStrong" color={isActive ? 'link' : 'muted-foreground'}>
                  {label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
