import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { Reconciliation } from '../../../shared/api';
import { formatMoney } from '../../../shared/format';
import { Notice } from '../../../shared/ui';
import { formatNumberRanges } from '../domain/formatNumberRanges';

export function ReconciliationNotice({ reconciliation }: { reconciliation: Reconciliation }) {
  const { t } = useTranslation('documents', { keyPrefix: 'reconciliation' });
  const { status } = reconciliation;
  const total = formatMoney(reconciliation.line_total);
  if (status === 'reconciled' || status === 'confirmed') {
    const title = t(status, { count: reconciliation.line_count, total });
    return <Notice tone="success" icon={CircleCheck} title={title} />;
  }

  const printedTotal = reconciliation.printed_total && formatMoney(reconciliation.printed_total);
  const describeNumbers = (key: 'pages' | 'lines', numbers: number[]) =>
    numbers.length > 0 && t(key, { count: numbers.length, numbers: formatNumberRanges(numbers) });
  const sentences = [
    !printedTotal && t('noTotal'),
    printedTotal && printedTotal !== total && t('mismatch', { total, printedTotal }),
    describeNumbers('pages', reconciliation.doubtful_page_numbers),
    describeNumbers('lines', reconciliation.missing_line_numbers),
  ];
  return (
    <Notice
      tone={status === 'in_doubt' ? 'warning' : 'info'}
      icon={status === 'in_doubt' ? TriangleAlert : Info}
      title={t(status)}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
