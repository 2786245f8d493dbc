import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function AgendaRoute(): ReactElement {
  return <Screen title="Agenda">{null}</Screen>;
}
