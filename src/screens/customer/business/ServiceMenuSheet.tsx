import type { ReactElement } from 'react';
import { BookingFooter } from '@/components/services/BookingFooter';
import { hasShortMenu, ServiceMenu } from '@/components/services/ServiceMenu';
import type { ServiceSelection } from '@/components/services/useServiceSelection';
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
      isScrollable={hasShortMenu(selection)}
      onClose={onClose}
      footer={
        <BookingFooter
          selection={selection}
          onBook={closeAndBook}
          isDisabled={selection.selectedServices.length === 0}
        />
      }
    >
      <ServiceMenu selection={selection} />
    </Sheet>
  );
}
