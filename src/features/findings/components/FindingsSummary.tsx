import SearchCheck from 'lucide-react-native/icons/search-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryList } from './CategoryList';
import { RecoverablePanel } from './RecoverablePanel';
import type { Findings } from '../../../shared/api';
import { Button, EmptyState, Notice, ScreenBody, SectionLabel, Text } from '../../../shared/ui';
import { QueuedAnswersNotice } from '../../roof-questions';
import type { FindingsModel } from '../hooks/useFindingsScreen';

export function FindingsSummary({ findings, model }: { findings: Findings; model: FindingsModel }) {
  const { t } = useTranslation('findings');
  return (
    <ScreenBody onRefresh={model.refreshClaim}>
      <QueuedAnswersNotice write={model.queuedAnswers} />
      {findings.blocker === 'lines_unconfirmed' && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('unconfirmed.title')}
          message={t('unconfirmed.message')}
        />
      )}
      {findings.finding_count === 0 ? (
        <View className="-mx-5 -my-4 grow">
          <EmptyState
            icon={SearchCheck}
            title={t(model.isOpened ? 'noLines.title' : 'noFindings.title')}
            message={t(model.isOpened ? 'noLines.message' : 'noFindings.message')}
          >
            <Button
              label={t('reviewAnswers')}
              variant={model.isOpened || findings.blocker ? 'secondary' : 'primary'}
              onPress={() => model.showTab('RoofQuestions')}
            />
          </EmptyState>
        </View>
      ) : (
        <>
          <RecoverablePanel findings={findings} />
          <SectionLabel label={t('findingCount', { count: findings.finding_count })} />
          <CategoryList
            categories={findings.categories}
            onSelect={model.isOpened ? () => model.showTab('Counter') : undefined}
          />
          <Text variant="secondary" color="muted-foreground" className="text-center">
            {t(model.isOpened ? 'openedHint' : 'lockedHint')}
          </Text>
        </>
      )}
    </ScreenBody>
  );
}
