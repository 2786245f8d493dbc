import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function SalesRoute(): ReactElement {
  return <Screen title="Sales">{null}</Screen>;
}
