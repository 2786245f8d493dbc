import { router } from 'expo-router';
import { useState } from 'react';
import { hasErrorCode } from '@/api/apiError';
import { api, type Charge, useCreateChargeMutation } from '@/api/generated';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { createId } from '@/utils/ids';
import type { ChargeFields } from './chargeDraft';

interface ChargeCreation {
  /** Resolves to undefined after a failure. */
  createCharge: (fields: ChargeFields) => Promise<Charge | undefined>;
  isCreating: boolean;
  error: unknown;
  clearError: () => void;
}

/** Creates charges under an id that changes only after the server confirms that it has stored it. */
export function useChargeCreation(): ChargeCreation {
  const { businessId } = useMembership();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [id, setId] = useState(createId);
  const [sendCharge, { isLoading, error, reset }] = useCreateChargeMutation();

  async function createCharge(fields: ChargeFields): Promise<Charge | undefined> {
    const result = await sendCharge({ body: { id, businessId, ...fields } });
    if (result.data) {
      setId(createId());
      // The charge's screen then draws its code without waiting for a request.
      dispatch(
        api.util.upsertQueryEntries([
          { endpointName: 'getCharge', arg: { chargeId: id }, value: result.data },
        ]),
      );
    } else if (hasErrorCode(result.error, 'id_conflict')) {
      // An attempt whose response was lost did succeed, and the input has changed since.
      setId(createId());
      reset();
      toast.showError(result.error);
      router.push(`/business/charges/${id}`);
    }
    return result.data;
  }

  return { createCharge, isCreating: isLoading, error, clearError: reset };
}
