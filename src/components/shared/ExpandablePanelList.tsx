import { type ReactElement, useState } from 'react';
import { Button } from './Button';
import { PanelList } from './Panel';
import type { ListQuery } from './QueryList';

interface ExpandablePanelListProps {
  /** Names the rows for screen readers, in the plural. */
  itemsLabel: string;
  collapsedCount: number;
  /** Loads further rows once all of `children` are shown. */
  query?: Pick<ListQuery<unknown>, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'>;
  children: ReactElement[];
}

/** A `PanelList` that starts with its first rows, for a section above other content. */
export function ExpandablePanelList({
  itemsLabel,
  collapsedCount,
  query,
  children,
}: ExpandablePanelListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasHiddenRows = !isExpanded && children.length > collapsedCount;
  return (
    <PanelList>
      {hasHiddenRows ? children.slice(0, collapsedCount) : children}
      {(hasHiddenRows || query?.hasNextPage) && (
        <Button
          label="Show more"
          accessibilityLabel={`Show more ${itemsLabel}`}
          variant="plain"
          isCompact
          isLoading={query?.isFetchingNextPage}
          onPress={() => (hasHiddenRows ? setIsExpanded(true) : query?.fetchNextPage?.())}
        />
      )}
    </PanelList>
  );
}
