import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function ClientsRoute(): ReactElement {
  return <Screen title="Clients">{null}</Screen>;
}
