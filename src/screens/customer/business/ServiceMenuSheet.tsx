import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { SearchField } from '@/components/form/SearchField';
import { MessageView } from '@/components/shared/MessageView';
import { PanelSegment } from '@/components/shared/Panel';
import { Sheet } from '@/components/shared/Sheet';
import { Column, spacing } from '@/design-system';
import { matchesSearchText } from '@/utils/text';
import { BookingFooter } from './BookingFooter';
import { ServiceItem } from './ServiceItem';
import type { ServiceSelection } from './useServiceSelection';

interface ServiceMenuSheetProps {
  selection: ServiceSelection;
  onBook: () => void;
  onClose: () => void;
}

/** The whole of a long menu, virtualized and searchable. */
export function ServiceMenuSheet({
  selection,
  onBook,
  onClose,
}: ServiceMenuSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const services = selection.offeredServices.filter(({ name }) =>
    matchesSearchText(name, searchText),
  );

  function book(): void {
    onClose();
    onBook();
  }

  return (
    <Sheet
      title="All services"
      isScrollable={false}
      onClose={onClose}
      footer={
        <BookingFooter
          selection={selection}
          onBook={book}
          isDisabled={selection.selectedServices.length === 0}
        />
      }
    >
      <Column paddingX="gutter">
        <SearchField
          placeholder="Search services"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <FlashList
        data={services}
        keyExtractor={(service) => service.id}
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === services.length - 1}>
            <ServiceItem service={item} selection={selection} />
          </PanelSegment>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.gutter }}
        ListEmptyComponent={
          <MessageView
            icon="magnify"
            tone="neutral"
            title="No matches"
            message="Try another word."
          />
        }
      />
    </Sheet>
  );
}
