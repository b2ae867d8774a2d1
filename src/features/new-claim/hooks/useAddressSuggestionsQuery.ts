import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { suggestAddresses } from '../../../shared/api';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { queryKeys } from '../../../shared/query';

const DEBOUNCE_MS = 150;
const MIN_QUERY_LENGTH = 3;

export function useAddressSuggestionsQuery(text: string) {
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const isEnabled = query.length >= MIN_QUERY_LENGTH;
  return useQuery({
    queryKey: queryKeys.addressSuggestions(query),
    queryFn: ({ signal }) => suggestAddresses({ q: query }, { signal }),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    gcTime: 0,
  });
}
