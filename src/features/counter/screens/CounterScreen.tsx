import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryView } from '../../../shared/ui';
import { LineEditorSheet } from '../components/LineEditorSheet';
import { LineList } from '../components/LineList';
import { TotalFooter } from '../components/TotalFooter';
import { useCounterScreen } from '../hooks/useCounterScreen';

export function CounterScreen() {
  const { t } = useTranslation('counter');
  const model = useCounterScreen();
  return (
    <>
      <QueryView query={model.counterQuery}>
        {counter =>
          counter.lines.length === 0 ? (
            <EmptyState icon={ListPlus} title={t('empty.title')} message={t('empty.message')}>
              <Button
                label={t('addLine')}
                icon={Plus}
                isDisabled={model.isReadOnly}
                onPress={model.addLine}
              />
            </EmptyState>
          ) : (
            <>
              <LineList counter={counter} model={model} />
              <TotalFooter
                counter={counter}
                isOutdated={model.isTotalOutdated}
                nextTab={model.nextTab}
                onNext={model.showNextTab}
              />
            </>
          )
        }
      </QueryView>
      {model.editor && (
        <LineEditorSheet
          claimId={model.claimId}
          line={model.editor.line}
          onClose={model.closeEditor}
        />
      )}
    </>
  );
}
