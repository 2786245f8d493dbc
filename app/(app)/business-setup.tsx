import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function SetupRoute(): ReactElement {
  return <Screen title="Setup">{null}</Screen>;
}
