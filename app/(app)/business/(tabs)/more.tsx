import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function MoreRoute(): ReactElement {
  return <Screen title="More">{null}</Screen>;
}
