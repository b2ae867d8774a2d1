import { useTranslation } from 'react-i18next';

import { Question } from './Question';
import type { RoofOption } from '../../../shared/api';
import { formatQuantity, joinDetails } from '../../../shared/format';
import { CardList, ChipGroup } from '../../../shared/ui';
import { hasSameAnswer } from '../domain/answers';
import { useRoofFormContext } from '../hooks/useRoofForm';

/** Asks which roof the answers describe, if the estimate or the report has several. */
export function RoofChoice() {
  const { t } = useTranslation('roofQuestions');
  const { roofs, structures, prefill, answers, setAnswer } = useRoofFormContext();
  if (roofs.length < 2 && structures.length < 2) {
    return null;
  }
  const selection = { roof_section: answers.roof_section ?? prefill?.profile.roof_section };
  const structureIndex = answers.report_structure_index ?? prefill?.profile.report_structure_index;
  const isRoofSelected = (roof: RoofOption) =>
    hasSameAnswer('roof_section', selection, { roof_section: roof.section });

  function selectRoof(roof: RoofOption) {
    if (!isRoofSelected(roof)) {
      setAnswer('roof_section', roof.section);
      setAnswer('report_structure_index', null);
      setAnswer('replacement_reason', null);
    }
  }

  return (
    <CardList>
      {roofs.length > 1 && (
        <Question field="roof_section">
          <ChipGroup
            options={roofs}
            getLabel={roof => formatOption(roof.name, roof.squares)}
            isSelected={isRoofSelected}
            onPress={selectRoof}
          />
        </Question>
      )}
      {structures.length > 1 && (
        <Question field="report_structure_index">
          <ChipGroup
            options={structures}
            getLabel={({ index, squares }) =>
              formatOption(t('structure', { number: index + 1 }), squares)
            }
            isSelected={({ index }) => index === structureIndex}
            onPress={({ index }) => setAnswer('report_structure_index', index)}
          />
        </Question>
      )}
    </CardList>
  );
}

function formatOption(name: string, squares: string | null): string {
  return joinDetails(name, squares && `${formatQuantity(squares)} SQ`);
}
