import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, IconButton, Input } from '../../../shared/ui';
import type { ClaimFilter, FilterOption } from '../domain/claimFilters';

interface FilterBarProps {
  options: FilterOption[];
  selectedFilter: ClaimFilter;
  /** Null shows the filters instead of the search field. */
  searchText: string | null;
  onSelectFilter(filter: ClaimFilter): void;
  onChangeSearchText(searchText: string | null): void;
}

export function FilterBar({
  options,
  selectedFilter,
  searchText,
  onSelectFilter,
  onChangeSearchText,
}: FilterBarProps) {
  const { t } = useTranslation('claims');
  const getFilterName = (filter: ClaimFilter) =>
    filter === 'all' || filter === 'needsAction' ? t(`filters.${filter}`) : t(`status.${filter}`);

  if (searchText !== null) {
    return (
      <View className="flex-row items-center gap-2 px-5">
        <View className="flex-1">
          <Input
            label={t('search.open')}
            placeholder={t('search.placeholder')}
            icon={Search}
            value={searchText}
            onChangeText={onChangeSearchText}
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
        <IconButton icon={X} label={t('search.close')} onPress={() => onChangeSearchText(null)} />
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-5"
    >
      <IconButton
        icon={Search}
        label={t('search.open')}
        variant="outlined"
        onPress={() => onChangeSearchText('')}
      />
      {options.map(({ filter, claimCount }) => (
        <Chip
          key={filter}
          label={`${getFilterName(filter)} ${claimCount}`}
          isSelected={filter === selectedFilter}
          onPress={() => onSelectFilter(filter)}
        />
      ))}
    </ScrollView>
  );
}
