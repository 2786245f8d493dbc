import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Service } from '@/api/generated';
import { FormTextField } from '@/components/form/TextField';
import { Button } from '@/components/shared/Button';
import { Chip, ScrollRow } from '@/components/shared/Chip';
import { ErrorNotice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { SplitRow } from '@/components/shared/SplitRow';
import { Text } from '@/design-system';
import { formatMinutes } from '@/utils/dates';
import { serviceSchema, toServiceValues } from './serviceSchema';
import type { ServiceDraft } from './useServiceDraft';

const COMMON_MINUTES = [15, 30, 45, 60, 90, 120];

interface ServiceSheetProps {
  draft: ServiceDraft;
  isOpen: boolean;
  isSaving?: boolean;
  error?: unknown;
  onSave: (service: Service) => void;
  onClose: () => void;
  /** Further actions on an existing service. */
  children?: ReactNode;
}

/** Holds what was typed while it is mounted, also when closed. Key it by `draft.id`. */
export function ServiceSheet({
  draft,
  isOpen,
  isSaving,
  error,
  onSave,
  onClose,
  children,
}: ServiceSheetProps): ReactElement | null {
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(serviceSchema),
    defaultValues: toServiceValues(draft),
  });
  const minutesText = useWatch({ control, name: 'minutes' });
  const submit = handleSubmit((fields) => onSave({ id: draft.id, ...fields }));
  if (!isOpen) return null;

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={draft.isNew ? 'Add to menu' : 'Save service'}
        isLoading={isSaving}
        onPress={() => submit()}
      />
    </>
  );
  return (
    <Sheet title={draft.isNew ? 'New service' : 'Edit service'} footer={footer} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Service name"
        autoFocus={draft.name === undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <SplitRow
        align="flex-start"
        leading={
          <FormTextField
            control={control}
            name="price"
            label="Price"
            placeholder="0.00"
            keyboardType="decimal-pad"
            autoFocus={draft.isNew && draft.name !== undefined}
            leading={<Text color="textSecondary">$</Text>}
          />
        }
        trailing={
          <FormTextField
            control={control}
            name="minutes"
            label="Minutes"
            keyboardType="number-pad"
            selectTextOnFocus
          />
        }
      />
      <ScrollRow>
        {COMMON_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            isSelected={minutesText === String(minutes)}
            onPress={() => setValue('minutes', String(minutes), { shouldValidate: true })}
          />
        ))}
      </ScrollRow>
      {children}
    </Sheet>
  );
}
