import { useTranslation } from 'react-i18next';

import { setLineGrant, type ComparedLine } from '../../../shared/api';
import { useClaimMutation } from '../../../shared/query';
import { Button, ButtonRow, SectionLabel } from '../../../shared/ui';

const OUTCOMES = ['approved', 'denied'] as const;

interface UnmarkedLineActionsProps {
  claimId: string;
  unmarkedLines: ComparedLine[];
}

/** Gives every unmarked line the same outcome with one tap. */
export function UnmarkedLineActions({ claimId, unmarkedLines }: UnmarkedLineActionsProps) {
  const { t } = useTranslation('timeline');
  const title = t('unmarkedLines.title', { count: unmarkedLines.length });
  const update = useClaimMutation(claimId, async (outcome: (typeof OUTCOMES)[number]) => {
    for (const { id, quantity } of unmarkedLines) {
      await setLineGrant(claimId, id, { quantity: outcome === 'approved' ? quantity : '0' });
    }
  });
  return (
    <>
      <SectionLabel label={title} />
      <ButtonRow>
        {OUTCOMES.map(outcome => (
          <Button
            key={outcome}
            label={t(`unmarkedLines.${outcome}`)}
            accessibilityLabel={`${title}: ${t(`unmarkedLines.${outcome}`)}`}
            variant="secondary"
            className="!px-2"
            isDisabled={update.isPending}
            isPending={update.isPending && update.variables === outcome}
            onPress={() => update.mutate(outcome)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
