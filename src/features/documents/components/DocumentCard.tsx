import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { DocumentHeading } from './DocumentHeading';
import { FailureNotice, type FailureActions } from './FailureNotice';
import { ReconciliationNotice } from './ReconciliationNotice';
import type { Document, ReportOverview } from '../../../shared/api';
import { formatQuantity, joinDetails } from '../../../shared/format';
import { Button, Card, Notice } from '../../../shared/ui';

interface DocumentCardProps extends FailureActions {
  document: Document;
  isInUse: boolean;
  canSelect: boolean;
  isSelecting: boolean;
  onPress(): void;
  onCheckLines(): void;
  onSelect(): void;
}

export function DocumentCard({
  document,
  isInUse,
  canSelect,
  isSelecting,
  onPress,
  onCheckLines,
  onSelect,
  ...failureActions
}: DocumentCardProps) {
  const { t } = useTranslation('documents');
  const { reconciliation, report } = document;
  return (
    <Card>
      <Pressable
        role="button"
        hitSlop={8}
        onPress={onPress}
        className="min-h-11 justify-center gap-3 active:opacity-70"
      >
        <DocumentHeading document={document} isInUse={isInUse} />
        {reconciliation && <ReconciliationNotice reconciliation={reconciliation} />}
        {report && <ReportNotice report={report} />}
      </Pressable>
      {document.parse_status === 'failed' && (
        <FailureNotice
          cause={t(`failure.${document.failure_reason ?? 'server'}`)}
          {...failureActions}
        />
      )}
      {reconciliation?.status === 'in_doubt' && (
        <Button
          label={t('actions.check')}
          icon={ListChecks}
          variant="secondary"
          onPress={onCheckLines}
        />
      )}
      {isInUse && reconciliation?.status !== 'in_doubt' && (
        <Button
          label={t('actions.review')}
          variant="link"
          className="-my-2"
          onPress={onCheckLines}
        />
      )}
      {reconciliation && canSelect && !isInUse && (
        <Button
          label={t('actions.select')}
          variant="secondary"
          isPending={isSelecting}
          onPress={onSelect}
        />
      )}
    </Card>
  );
}

function ReportNotice({ report }: { report: ReportOverview }) {
  const { t } = useTranslation('documents', { keyPrefix: 'report' });
  const message = joinDetails(
    report.area_sf && t('area', { area: formatQuantity(report.area_sf) }),
    report.pitch_rise !== null && t('pitch', { rise: report.pitch_rise }),
    t('hint'),
  );
  return <Notice tone="success" icon={CircleCheck} title={t('title')} message={message} />;
}
