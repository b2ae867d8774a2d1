import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import type { Revision } from '../../../shared/api';
import { formatMoney, formatTimeOrDate, joinDetails } from '../../../shared/format';
import { CardList, ListRow, SectionLabel } from '../../../shared/ui';

const STATE_STYLES = {
  sending: { icon: Send, tone: 'info' },
  sent: { icon: CircleCheck, tone: 'success' },
  failed: { icon: MailX, tone: 'destructive' },
  bounced: { icon: MailX, tone: 'destructive' },
} as const;

interface RevisionListProps {
  revisions: Revision[];
  onView(revision: Revision): void;
}

export function RevisionList({ revisions, onView }: RevisionListProps) {
  const { t } = useTranslation('send');
  if (revisions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={t('history.title')} />
      <CardList>
        {revisions.map(revision => {
          const summary = joinDetails(
            t(`history.state.${revision.state}`),
            formatTimeOrDate(revision.sent_at ?? revision.created_at),
          );
          return (
            <ListRow
              key={revision.id}
              {...STATE_STYLES[revision.state]}
              title={t('history.revision', { number: revision.number })}
              value={formatMoney(revision.total)}
              subtitle={`${summary}\n${revision.recipient ?? t('history.markedSent')}`}
              onPress={() => onView(revision)}
            />
          );
        })}
      </CardList>
    </>
  );
}
