import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { RoofField } from '../../../shared/api';
import { joinDetails } from '../../../shared/format';
import { CardList, Icon, ListRow } from '../../../shared/ui';
import { isAnswered } from '../domain/answers';
import { useRoofFormContext } from '../hooks/useRoofForm';

type QuestionGroupProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  /** Replaces the count of answers. */
  summary?: string;
  fields: readonly RoofField[];
}>;

/** Optional questions, collapsed until the user expands them or one of them has an error. */
export function QuestionGroup({ icon, title, summary, fields, children }: QuestionGroupProps) {
  const { t } = useTranslation(['roofQuestions', 'common']);
  const { answers, errors } = useRoofFormContext();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && fields.some(field => field in errors)) {
    setIsExpanded(true);
  }
  const count = fields.filter(field => isAnswered(answers[field]) && answers[field] !== '').length;
  return (
    <CardList>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="active:opacity-60"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          icon={icon}
          title={title}
          subtitle={
            summary ?? joinDetails(t('common:optional'), count > 0 && t('answeredCount', { count }))
          }
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted-foreground" />}
        />
      </Pressable>
      {isExpanded && children}
    </CardList>
  );
}
