import { type UpdateBusinessApiArg, useUpdateBusinessMutation } from '@/api/generated';
import type { SaveStatus } from '@/components/form/SaveFooter';
import { useGoBackWhen } from '@/components/navigation/useGoBackWhen';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';

interface BusinessUpdate {
  saveChanges: (body: UpdateBusinessApiArg['body']) => Promise<void>;
  status: SaveStatus;
}

/** Saves changes to the business, then returns to the previous screen. */
export function useBusinessUpdate(successMessage: string): BusinessUpdate {
  const { businessId } = useMembership();
  const toast = useToast();
  const [updateBusiness, status] = useUpdateBusinessMutation();

  useGoBackWhen(status.isSuccess);

  async function saveChanges(body: UpdateBusinessApiArg['body']): Promise<void> {
    const { data } = await updateBusiness({ businessId, body });
    if (data) toast.showSuccess(successMessage);
  }
  return { saveChanges, status };
}
