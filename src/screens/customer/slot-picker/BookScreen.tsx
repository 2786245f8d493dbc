import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { useCreateBookingMutation } from '@/api/generated';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { ServiceStep } from '@/components/services/ServiceChoice';
import { MessageView } from '@/components/shared/MessageView';
import { useBusinessQuery } from '@/hooks/useBusinessQuery';
import { useCacheBooking } from '@/hooks/useCacheBooking';
import { useQueryContent } from '@/hooks/useQueryContent';
import { useToast } from '@/hooks/useToast';
import { createId } from '@/utils/ids';
import { BusinessFallback } from '../business/BusinessFallback';
import { ChosenServicesPanel } from './ChosenServicesPanel';
import { SHARED_BOOKING_MUTATION } from './sharedBookingMutation';
import { type ChosenSlot, SlotPicker } from './SlotPicker';
import { SlotPickerSkeleton } from './SlotPickerSkeleton';

const TITLE = 'Pick a time';

/** `serviceIds` is comma-separated. */
type BookParams = { businessId: string; serviceIds?: string; staffId?: string };

export function BookScreen(): ReactElement {
  const params = useLocalSearchParams<BookParams>();
  const { businessId } = params;
  const toast = useToast();
  const cacheBooking = useCacheBooking();
  const businessQuery = useBusinessQuery();
  const { data: business } = useQueryContent(businessQuery);
  const [createBooking] = useCreateBookingMutation(SHARED_BOOKING_MUTATION);
  const [bookingId] = useState(createId);
  const [serviceIds, setServiceIds] = useState([
    ...new Set(params.serviceIds?.split(',').filter(Boolean)),
  ]);

  async function bookSlot(slot: ChosenSlot): Promise<void> {
    const { data: booking, error } = await createBooking({
      body: { id: bookingId, businessId, serviceIds, ...slot },
    });
    if (booking) {
      cacheBooking(booking);
      toast.showSuccess("You're booked");
    } else if (hasErrorCode(error, 'id_conflict')) {
      // An attempt whose response was lost has booked another slot under this id.
      toast.showSuccess('Your first choice was already booked for you');
    } else {
      if (hasErrorCode(error, 'service_inactive')) void businessQuery.refetch();
      throw error;
    }
    router.replace(`/bookings/${bookingId}`);
  }

  if (!business) {
    return (
      <Screen title={TITLE}>
        <BusinessFallback query={businessQuery} skeleton={<SlotPickerSkeleton />} />
      </Screen>
    );
  }
  if (business.services.length === 0) {
    return (
      <Screen title={TITLE} subtitle={business.name}>
        <MessageView
          icon="calendar-remove-outline"
          tone="neutral"
          title="Nothing to book yet"
          message="This business has no services on its menu right now."
          action={{ label: 'Go back', variant: 'tinted', onPress: goBack }}
        />
      </Screen>
    );
  }

  const services = business.services.filter(({ id }) => serviceIds.includes(id));
  const hasWithdrawnService = services.length < serviceIds.length;
  if (services.length === 0 || hasWithdrawnService) {
    return (
      <ServiceStep business={business} initialServiceIds={serviceIds} onConfirm={setServiceIds} />
    );
  }

  return (
    <SlotPicker
      title={TITLE}
      businessName={business.name}
      services={services}
      criteria={{ businessId, serviceIds }}
      timeZone={business.timeZone}
      initialStaffId={params.staffId || undefined}
      onConfirm={bookSlot}
    >
      <ChosenServicesPanel business={business} services={services} onChange={setServiceIds} />
    </SlotPicker>
  );
}
