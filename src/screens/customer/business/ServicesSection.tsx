import { type ReactElement, useState } from 'react';
import {
  hasShortMenu,
  MAX_SHORT_MENU_LENGTH,
  ServicePanel,
} from '@/components/services/ServiceMenu';
import type { ServiceSelection } from '@/components/services/useServiceSelection';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Notice } from '@/components/shared/Notice';
import { ServiceMenuSheet } from './ServiceMenuSheet';

interface ServicesSectionProps {
  selection: ServiceSelection;
  onBook: () => void;
}

export function ServicesSection({ selection, onBook }: ServicesSectionProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { offeredServices, selectedServices, staffMember } = selection;
  const inlineServices = offeredServices.filter(
    (service, index) => index < MAX_SHORT_MENU_LENGTH || selectedServices.includes(service),
  );

  return (
    <>
      {staffMember && (
        <Notice
          icon="account-check-outline"
          message={`Booking with ${staffMember.displayName}`}
          action={{ label: 'Clear', onPress: () => selection.setStaffId(undefined) }}
        />
      )}
      {offeredServices.length === 0 ? (
        <MessageView
          icon="calendar-blank-outline"
          tone="neutral"
          title="Nothing to book yet"
          message="You can still walk in, and scan to collect your visit."
        />
      ) : (
        <ServicePanel services={inlineServices} selection={selection} />
      )}
      {!hasShortMenu(selection) && (
        <Button
          label={`See all ${offeredServices.length} services`}
          icon="magnify"
          variant="secondary"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <ServiceMenuSheet
          selection={selection}
          onBook={onBook}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
