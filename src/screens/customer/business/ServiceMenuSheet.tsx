import type { ReactElement } from 'react';
import { BookingFooter } from '@/components/services/BookingFooter';
import { ServiceItem } from '@/components/services/ServiceItem';
import { ServiceSearchList } from '@/components/services/ServiceSearchList';
import type { ServiceSelection } from '@/components/services/useServiceSelection';
import { MessageView } from '@/components/shared/MessageView';
import { Sheet } from '@/components/shared/Sheet';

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
  function closeAndBook(): void {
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
          onBook={closeAndBook}
          isDisabled={selection.selectedServices.length === 0}
        />
      }
    >
      <ServiceSearchList
        services={selection.offeredServices}
        renderService={(service) => <ServiceItem service={service} selection={selection} />}
        empty={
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
