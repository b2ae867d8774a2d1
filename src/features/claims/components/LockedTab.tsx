import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScreenFooter } from '../../../shared/ui';
import { useShowClaimTab } from '../hooks/useShowClaimTab';

interface LockedTabProps {
  route: { name: 'Counter' | 'Photos' | 'Send' };
}

/** Replaces a paid tab until the claim is opened, and explains what opening gives. */
export function LockedTab({ route }: LockedTabProps) {
  const { t } = useTranslation('claims');
  const showTab = useShowClaimTab();
  return (
    <>
      <EmptyState icon={Lock} title={t('locked.title')} message={t(`locked.${route.name}`)} />
      <ScreenFooter>
        <Button label={t('locked.action')} onPress={() => showTab('Findings')} />
      </ScreenFooter>
    </>
  );
}
