import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasPermission } from '@/hooks/useAccount';
import { TimeOffEditor } from './TimeOffEditor';

export function NewTimeOffScreen(): ReactElement {
  const canEdit = useHasPermission('agenda');
  return canEdit ? <TimeOffEditor kind="timeOff" /> : <Redirect href="/business/time-off" />;
}
