import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { RULE_ICONS } from './ruleIcons';
import type { FindingCategory } from '../../../shared/api';
import { CardList, Icon, ListRow } from '../../../shared/ui';

interface CategoryListProps {
  categories: FindingCategory[];
  /** Without it, the rows are locked. */
  onSelect?(): void;
}

export function CategoryList({ categories, onSelect }: CategoryListProps) {
  const { t } = useTranslation('findings');
  return (
    <CardList>
      {categories.map(({ rule, line_count }) => (
        <ListRow
          key={rule}
          icon={rule ? RULE_ICONS[rule] : PencilLine}
          title={t(`categories.${rule ?? 'manual'}`)}
          value={t('lineCount', { count: line_count })}
          trailing={!onSelect && <Icon icon={Lock} color="muted-foreground" size={16} />}
          onPress={onSelect}
        />
      ))}
    </CardList>
  );
}
