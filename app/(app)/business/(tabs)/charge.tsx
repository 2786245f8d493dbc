import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function ChargeRoute(): ReactElement {
  return <Screen title="Charge">{null}</Screen>;
}
