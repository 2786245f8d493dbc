import type { ReactElement } from 'react';
import { useReorderServicesMutation } from '@/api/generated';
import { OrderEditor } from '@/components/form/OrderEditor';
import { type SettingsEditorProps, SettingsLoader } from './SettingsLoader';

function ServiceOrderEditor({ title, settings }: SettingsEditorProps): ReactElement {
  const [reorderServices, status] = useReorderServicesMutation();
  return (
    <OrderEditor
      title={title}
      description="Your page and the Charge screen list your services in this order."
      savedItems={settings.services.filter(({ active }) => active)}
      status={status}
      onSave={(serviceIds) => reorderServices({ businessId: settings.id, body: { serviceIds } })}
    />
  );
}

export function ServiceOrderScreen(): ReactElement {
  return <SettingsLoader title="Menu order" Editor={ServiceOrderEditor} />;
}
