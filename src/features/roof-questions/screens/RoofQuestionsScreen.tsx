import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../../shared/forms';
import { Button, Notice, QueryView, ScreenFooter } from '../../../shared/ui';
import { MainQuestions } from '../components/MainQuestions';
import { ExtraItemQuestions, MeasurementQuestions } from '../components/OptionalQuestions';
import { QuestionScrollView } from '../components/QuestionScrollView';
import { QueuedAnswersNotice } from '../components/QueuedAnswersNotice';
import { RoofChoice } from '../components/RoofChoice';
import { RoofFormContext } from '../hooks/useRoofForm';
import { useRoofQuestionsScreen } from '../hooks/useRoofQuestionsScreen';

export function RoofQuestionsScreen() {
  const { t } = useTranslation('roofQuestions');
  const model = useRoofQuestionsScreen();
  return (
    <QueryView query={model.profileQuery}>
      {() => (
        <RoofFormContext value={model.form}>
          <QuestionScrollView>
            {!model.isRefused && <QueuedAnswersNotice write={model.queuedWrite} />}
            {!model.hasEstimate && <Notice tone="info" icon={FileText} title={t('noEstimate')} />}
            {model.hasNewPrefill && <Notice tone="info" icon={FileText} title={t('newPrefill')} />}
            <RoofChoice />
            <MainQuestions />
            <MeasurementQuestions />
            <ExtraItemQuestions />
          </QuestionScrollView>
          <ScreenFooter>
            {model.isRefused && <QueuedAnswersNotice write={model.queuedWrite} />}
            <Button label={t('save')} isPending={model.isBusy} onPress={model.saveAnswers} />
          </ScreenFooter>
          <DiscardGuard hasUnsavedInput={model.form.hasUnsavedInput} />
        </RoofFormContext>
      )}
    </QueryView>
  );
}
