import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useCreateContactMutation } from '@/api/generated';
import { useContactForm } from '@/components/clients/useContactForm';
import { useHasPermission, useMembership } from '@/hooks/useAccount';
import { createId } from '@/utils/ids';
import { ContactEditor } from './ContactEditor';

function NewContactEditor(): ReactElement {
  const { businessId } = useMembership();
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const [id] = useState(createId);
  const [createContact, { isSuccess }] = useCreateContactMutation();
  const form = useContactForm({ name, phone: '' }, (fields) =>
    createContact({ businessId, body: { id, ...fields } }),
  );

  useEffect(() => {
    if (isSuccess) router.replace(`/business/clients/${id}`);
  }, [id, isSuccess]);

  return <ContactEditor title="New contact" form={form} isSaved={isSuccess} />;
}

export function NewContactScreen(): ReactElement {
  return useHasPermission('clients') ? <NewContactEditor /> : <Redirect href="/business/agenda" />;
}
