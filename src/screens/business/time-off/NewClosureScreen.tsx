import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useMembership } from '@/hooks/useAccount';
import { TimeOffEditor } from './TimeOffEditor';

export function NewClosureScreen(): ReactElement {
  const { isOwner } = useMembership();
  return isOwner ? <TimeOffEditor kind="closure" /> : <Redirect href="/business/closures" />;
}
