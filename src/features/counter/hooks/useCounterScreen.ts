import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getCounterQueryOptions } from './counterQueryOptions';
import { useLineInclusion } from './useLineInclusion';
import type { CounterLine } from '../../../shared/api';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useCurrentClaim, useShowClaimTab } from '../../claims';
import { getPhotosQueryOptions } from '../../photos';
import { groupLines } from '../domain/lineGroups';

export type CounterModel = ReturnType<typeof useCounterScreen>;
export type NextTab = 'Photos' | 'Send';

export function useCounterScreen() {
  const claimId = useCurrentClaim().id;
  const showTab = useShowClaimTab();
  // Without a line, the editor adds one.
  const [editor, setEditor] = useState<{ line?: CounterLine } | null>(null);
  const counterQuery = useQuery(getCounterQueryOptions(claimId));
  const inclusion = useLineInclusion(claimId, counterQuery.data?.lines ?? []);
  const photoRequirements = useQuery(getPhotosQueryOptions(claimId)).data?.requirements;
  const nextTab: NextTab = photoRequirements?.every(({ done }) => done) ? 'Send' : 'Photos';

  return {
    claimId,
    counterQuery,
    refreshProps: usePullToRefresh(counterQuery.refetch),
    groups: groupLines(inclusion.lines),
    isReadOnly: !useIsOnline(),
    isTotalOutdated: inclusion.isPending,
    setIncluded: inclusion.setIncluded,
    editor,
    addLine: () => setEditor({}),
    editLine: (line: CounterLine) => setEditor({ line }),
    closeEditor: () => setEditor(null),
    nextTab,
    showNextTab: () => showTab(nextTab),
  };
}
