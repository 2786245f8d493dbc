import { useEffect, useEffectEvent, useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import {
  type HoursInterval,
  type Service,
  useCreateBusinessMutation,
  useGetAccountQuery,
} from '@/api/generated';
import type { Details } from '@/components/business-form/detailsSchema';
import { useAccount } from '@/hooks/useAccount';
import { useSideSwitch } from '@/hooks/useSideSwitch';
import { useToast } from '@/hooks/useToast';
import { createId } from '@/utils/ids';

interface BusinessCreation {
  createBusiness: (details: Details, hours: HoursInterval[], services: Service[]) => void;
  isCreating: boolean;
  error: unknown;
}

/**
 * Opens the business once the account lists its membership, which the business routes require.
 * Every attempt refetches the account, so that also happens after a lost response.
 */
export function useBusinessCreation(): BusinessCreation {
  const [id] = useState(createId);
  const toast = useToast();
  const { openBusiness } = useSideSwitch();
  const [sendBusiness, { isLoading, isSuccess, error }] = useCreateBusinessMutation();
  const accountQuery = useGetAccountQuery(undefined, { refetchOnMountOrArgChange: false });
  const isMember = useAccount().memberships.some(({ businessId }) => businessId === id);

  const finishSetup = useEffectEvent(() => {
    if (hasErrorCode(error, 'id_conflict')) toast.showError(error);
    else toast.showSuccess('Your business is open for bookings');
    openBusiness(id);
  });
  useEffect(() => {
    if (isMember) finishSetup();
  }, [isMember]);

  const accountError = isSuccess && !accountQuery.isFetching ? accountQuery.error : undefined;
  return {
    createBusiness: ({ pin, chosenTimeZone, ...details }, hours, services) =>
      void sendBusiness({
        body: {
          id,
          ...details,
          ...pin,
          timeZone: chosenTimeZone ?? undefined,
          hours,
          services: services.map(({ name, priceCents, minutes }) => ({
            name,
            priceCents,
            minutes,
          })),
        },
      }),
    isCreating: isLoading || (isSuccess && !accountError),
    error: error ?? accountError,
  };
}
