import { type ReactElement, useState } from 'react';
import {
  type BusinessSettings,
  type Service,
  useCreateServiceMutation,
  useUpdateServiceMutation,
} from '@/api/generated';
import { ServiceSheet } from '@/components/business-form/ServiceSheet';
import type { ServiceDraft } from '@/components/business-form/useServiceDraft';
import { SwitchItem } from '@/components/form/SwitchItem';
import { Panel } from '@/components/shared/Panel';
import { useToast } from '@/hooks/useToast';

interface SavedServiceSheetProps {
  settings: BusinessSettings;
  draft: ServiceDraft;
  isOpen: boolean;
  onClose: () => void;
  onSaved: () => void;
}

/** A `ServiceSheet` that saves to the server. */
export function SavedServiceSheet({
  settings,
  draft,
  onSaved,
  ...sheetProps
}: SavedServiceSheetProps): ReactElement {
  const toast = useToast();
  const [createService, creation] = useCreateServiceMutation();
  const [updateService, update] = useUpdateServiceMutation();
  // Also found for a new service whose creation succeeded without a response.
  const savedService = settings.services.find(({ id }) => id === draft.id);
  const [editedActive, setEditedActive] = useState<boolean>();
  const active = editedActive ?? savedService?.active ?? true;
  const { isLoading, error } = savedService ? update : creation;

  async function saveService({ id, ...fields }: Service): Promise<void> {
    const businessId = settings.id;
    const { data } = await (savedService
      ? updateService({ businessId, serviceId: id, body: { ...fields, active } })
      : createService({ businessId, body: { id, ...fields } }));
    if (!data) return;
    toast.showSuccess(draft.isNew ? 'Service added' : 'Service saved');
    onSaved();
  }

  return (
    <ServiceSheet
      {...sheetProps}
      draft={draft}
      isSaving={isLoading}
      error={error}
      onSave={saveService}
    >
      {!draft.isNew && (
        <Panel>
          <SwitchItem
            title="On the menu"
            subtitle={
              active
                ? 'Clients can see and book it.'
                : 'Hidden from clients. Existing bookings keep it.'
            }
            value={active}
            onChange={setEditedActive}
          />
        </Panel>
      )}
    </ServiceSheet>
  );
}
