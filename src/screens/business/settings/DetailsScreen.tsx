import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { detailsSchema, type DetailsValues } from '@/components/business-form/detailsSchema';
import { IdentityFields } from '@/components/business-form/IdentityFields';
import { LocationFields, MAP_HEIGHT } from '@/components/business-form/LocationFields';
import { SaveFooter } from '@/components/form/SaveFooter';
import { Screen } from '@/components/navigation/Screen';
import { OfflineNotice } from '@/components/shared/QueryView';
import { Skeleton } from '@/components/shared/Skeleton';
import { Column, sizes } from '@/design-system';
import { formatCoordinates } from '@/utils/coordinates';
import { type SettingsEditorProps, SettingsLoader } from './SettingsLoader';
import { useBusinessUpdate } from './useBusinessUpdate';

function DetailsEditor({ title, settings, query }: SettingsEditorProps): ReactElement {
  const { saveChanges, status } = useBusinessUpdate('Details saved');
  const savedValues: DetailsValues = {
    name: settings.name,
    category: settings.category,
    address: settings.address,
    pin: formatCoordinates(settings),
    chosenTimeZone: null,
  };
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { isDirty, dirtyFields } = formState;

  // The field shows a rounded pin. Sent back unedited, it would count as a move.
  const submit = handleSubmit(({ name, address, category, pin, chosenTimeZone }) =>
    saveChanges({
      name,
      address,
      ...(!settings.isCategoryLocked && { category }),
      ...(dirtyFields.pin && pin),
      timeZone: chosenTimeZone ?? undefined,
    }),
  );

  return (
    <Screen
      title={title}
      isFooterBar
      footer={<SaveFooter status={status} hasChanges={isDirty} onSave={() => submit()} />}
    >
      <OfflineNotice query={query} />
      <IdentityFields control={control} isCategoryLocked={settings.isCategoryLocked} />
      <LocationFields control={control} savedTimeZone={settings.timeZone} />
    </Screen>
  );
}

function FieldSkeleton({ height = sizes.field }: { height?: number }): ReactElement {
  return (
    <Column gap="sm">
      <Skeleton height={14} width="30%" />
      <Skeleton height={height} rounding="md" />
    </Column>
  );
}

export function DetailsScreen(): ReactElement {
  const skeleton = (
    <>
      <FieldSkeleton />
      <FieldSkeleton />
      <FieldSkeleton />
      <FieldSkeleton height={MAP_HEIGHT} />
    </>
  );
  return <SettingsLoader title="Business details" skeleton={skeleton} Editor={DetailsEditor} />;
}
