import FileSearch from 'lucide-react-native/icons/file-search';
import FileUp from 'lucide-react-native/icons/file-up';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ClaimTabName } from '../../../shared/navigation';
import { useTheme } from '../../../shared/theme/useTheme';
import { Button, EmptyState, ScreenFooter } from '../../../shared/ui';

const NEXT_STEPS = {
  estimate_missing: { icon: FileUp, tab: 'Documents' },
  estimate_pending: { icon: FileSearch, tab: 'Documents' },
  roof_profile_missing: { icon: Ruler, tab: 'RoofQuestions' },
} as const;

interface MissingInputProps {
  blocker: keyof typeof NEXT_STEPS;
  onShowTab(tab: ClaimTabName): void;
}

/** Says what the analysis waits for, and leads to the tab that supplies it. */
export function MissingInput({ blocker, onShowTab }: MissingInputProps) {
  const { t } = useTranslation('findings');
  const { colors } = useTheme();
  const { icon, tab } = NEXT_STEPS[blocker];
  return (
    <>
      <EmptyState icon={icon} title={t(`${blocker}.title`)} message={t(`${blocker}.message`)}>
        {blocker === 'estimate_pending' && <ActivityIndicator aria-hidden color={colors.link} />}
      </EmptyState>
      <ScreenFooter>
        <Button label={t(`${blocker}.action`)} onPress={() => onShowTab(tab)} />
      </ScreenFooter>
    </>
  );
}
