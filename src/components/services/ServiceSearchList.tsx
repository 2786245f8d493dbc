import { type ReactElement, useState } from 'react';
import type { Service } from '@/api/generated';
import { SearchField } from '@/components/form/SearchField';
import { VirtualPanelList } from '@/components/shared/VirtualPanelList';
import { Column } from '@/design-system';
import { matchesSearchText } from '@/utils/text';

interface ServiceSearchListProps {
  services: Service[];
  renderService: (service: Service) => ReactElement;
  /** A `MessageView`, for a search without matches. */
  empty: ReactElement;
}

/** A search field over a virtualized menu. Its `Screen` or `Sheet` has `isScrollable={false}`. */
export function ServiceSearchList({
  services,
  renderService,
  empty,
}: ServiceSearchListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = services.filter(({ name }) => matchesSearchText(name, searchText));

  return (
    <Column flex={1} gap="md">
      <Column paddingX="gutter">
        <SearchField
          placeholder="Search services"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <VirtualPanelList items={matches} renderItem={renderService} empty={empty} />
    </Column>
  );
}
