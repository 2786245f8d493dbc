import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function DiscoverRoute(): ReactElement {
  return <Screen title="Discover">{null}</Screen>;
}
