import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useCreateBookingMutation, useGetBusinessProfileQuery } from '@/api/generated';
import { SummaryBar } from '@/components/bookings/SummaryBar';
import { ClientPickerSheet } from '@/components/clients/ClientPickerSheet';
import { CLIENT_KIND_LABELS } from '@/components/clients/clientText';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { goBack } from '@/components/navigation/goBack';
import { Screen } from '@/components/navigation/Screen';
import { ServiceChoiceSheet } from '@/components/services/ServiceChoice';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { ListItem } from '@/components/shared/ListItem';
import { PanelList } from '@/components/shared/Panel';
import { QueryView } from '@/components/shared/QueryView';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { useQueryContent } from '@/hooks/useQueryContent';
import { useToast } from '@/hooks/useToast';
import { formatDateTime, getToday, LOCAL_DATE_FORMAT, toWallClock } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { formatCount, joinNames } from '@/utils/text';
import { describeBookingTime, readBookingTime } from './bookingTime';
import { BookingTimePicker } from './BookingTimePicker';
import { type NewBookingParams, readClient } from './newBookingRoute';
import { useBookingSubmit } from './useBookingSubmit';

function NewBookingForm(): ReactElement {
  const params = useLocalSearchParams<NewBookingParams>();
  const { businessId, timeZone } = useMembership();
  const { showSuccess } = useToast();
  const profileQuery = useGetBusinessProfileQuery({ businessId });
  const profile = useQueryContent(profileQuery).data;
  const [createBooking, { data: booking, isLoading }] = useCreateBookingMutation();
  const [id] = useState(createId);
  const [client, setClient] = useState(() => readClient(params));
  const [serviceIds, setServiceIds] = useState<string[]>([]);
  const [time, setTime] = useState(() => readBookingTime(params, getToday(timeZone)));
  const [openSheet, setOpenSheet] = useState<'client' | 'services'>();
  const services = profile?.services.filter((service) => serviceIds.includes(service.id)) ?? [];

  const { start, staffId } = time;
  const clientField = client?.kind === 'contact' ? 'contactId' : 'customerId';
  const request =
    client && start
      ? { id, businessId, serviceIds, start, staffId, [clientField]: client.id }
      : undefined;
  const { submit, feedback } = useBookingSubmit(request, async (body) => {
    const result = await createBooking({ body });
    if (result.data) showSuccess(`Booked for ${formatDateTime(result.data.start)}`);
    return result;
  });

  const hasPresetClient = params.clientId !== undefined;
  useEffect(() => {
    if (!booking) return;
    const date = toWallClock(booking.start).format(LOCAL_DATE_FORMAT);
    if (hasPresetClient) goBack();
    else router.dismissTo({ pathname: '/business/agenda', params: { date } });
  }, [booking, hasPresetClient]);

  function renderFooter(): ReactElement {
    if (!client) return <Button label="Pick client" onPress={() => setOpenSheet('client')} />;
    if (services.length === 0)
      return <Button label="Pick services" onPress={() => setOpenSheet('services')} />;
    return (
      <>
        {feedback}
        <SummaryBar
          title={describeBookingTime(time)}
          services={services}
          action={{
            label: 'Book',
            isDisabled: !start,
            isLoading: isLoading || booking !== undefined,
            onPress: submit,
          }}
        />
      </>
    );
  }

  function confirmServices(ids: string[]): void {
    setServiceIds(ids);
    setOpenSheet(undefined);
  }

  return (
    <Screen title="New booking" isFooterBar footer={profile && renderFooter()}>
      <QueryView query={profileQuery}>
        {(business) => (
          <>
            <PanelList>
              <ListItem
                title={client?.name ?? 'Client'}
                subtitle={client ? CLIENT_KIND_LABELS[client.kind] : 'Search or add someone'}
                leading={
                  client ? (
                    <Avatar name={client.name} photoUrl={client.photoUrl} />
                  ) : (
                    <TintedIcon name="account-search-outline" />
                  )
                }
                onPress={() => setOpenSheet('client')}
              />
              <ListItem
                title={joinNames(services) || 'Services'}
                subtitle={
                  services.length > 0 ? formatCount(services.length, 'service') : 'Pick one or more'
                }
                leading={<TintedIcon name="format-list-checks" />}
                onPress={() => setOpenSheet('services')}
              />
            </PanelList>
            <BookingTimePicker serviceIds={serviceIds} value={time} onChange={setTime} />
            {openSheet === 'services' && (
              <ServiceChoiceSheet
                business={business}
                initialServiceIds={serviceIds}
                onConfirm={confirmServices}
                onClose={() => setOpenSheet(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
      {openSheet === 'client' && (
        <ClientPickerSheet onSelect={setClient} onClose={() => setOpenSheet(undefined)} />
      )}
      <DiscardGuard
        hasUnsavedChanges={!booking && (services.length > 0 || client?.id !== params.clientId)}
      />
    </Screen>
  );
}

export function NewBookingScreen(): ReactElement {
  return useHasPermission('agenda') ? <NewBookingForm /> : <Redirect href="/business/agenda" />;
}
