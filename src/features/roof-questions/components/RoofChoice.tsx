import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { Question } from './Question';
import { QuestionGroup } from './QuestionGroup';
import type { RoofOption } from '../../../shared/api';
import { formatQuantity, joinDetails } from '../../../shared/format';
import { CardList, ChipGroup } from '../../../shared/ui';
import { hasSameAnswer } from '../domain/answers';
import { useRoofFormContext } from '../hooks/useRoofForm';

/** More chips than this would push the required questions off the screen. */
const MAX_EXPANDED_OPTION_COUNT = 4;

/** Asks which roof the answers describe, if the estimate or the report has several. */
export function RoofChoice() {
  const { t } = useTranslation('roofQuestions');
  const { roofs, structures, prefill, answers } = useRoofFormContext();
  if (roofs.length < 2 && structures.length < 2) {
    return null;
  }
  const selection = { roof_section: answers.roof_section ?? prefill?.profile.roof_section };
  const roof = roofs.find(({ section }) =>
    hasSameAnswer('roof_section', selection, { roof_section: section }),
  );
  const questions = [
    roofs.length > 1 && <RoofQuestion key="roof" selectedRoof={roof} />,
    structures.length > 1 && <StructureQuestion key="structure" />,
  ];
  return roof && roofs.length + structures.length > MAX_EXPANDED_OPTION_COUNT ? (
    <QuestionGroup
      icon={House}
      title={t('chooseRoof')}
      summary={formatOption(roof.name, roof.squares)}
      fields={['roof_section', 'report_structure_index']}
    >
      {questions}
    </QuestionGroup>
  ) : (
    <CardList>{questions}</CardList>
  );
}

function RoofQuestion({ selectedRoof }: { selectedRoof?: RoofOption }) {
  const { roofs, setAnswer } = useRoofFormContext();

  function selectRoof(roof: RoofOption) {
    if (roof !== selectedRoof) {
      setAnswer('roof_section', roof.section);
      setAnswer('report_structure_index', null);
      setAnswer('replacement_reason', null);
    }
  }

  return (
    <Question field="roof_section">
      <ChipGroup
        options={roofs}
        getLabel={roof => formatOption(roof.name, roof.squares)}
        isSelected={roof => roof === selectedRoof}
        onPress={selectRoof}
      />
    </Question>
  );
}

function StructureQuestion() {
  const { t } = useTranslation('roofQuestions');
  const { structures, prefill, answers, setAnswer } = useRoofFormContext();
  const selectedIndex = answers.report_structure_index ?? prefill?.profile.report_structure_index;
  return (
    <Question field="report_structure_index">
      <ChipGroup
        options={structures}
        getLabel={({ index, squares }) =>
          formatOption(t('structure', { number: index + 1 }), squares)
        }
        isSelected={({ index }) => index === selectedIndex}
        onPress={({ index }) => setAnswer('report_structure_index', index)}
      />
    </Question>
  );
}

function formatOption(name: string, squares: string | null): string {
  return joinDetails(name, squares && `${formatQuantity(squares)}\u00a0SQ`);
}
