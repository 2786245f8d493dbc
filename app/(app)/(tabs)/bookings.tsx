import type { ReactElement } from 'react';
import { Screen } from '@/components/navigation/Screen';

export default function BookingsRoute(): ReactElement {
  return <Screen title="Bookings">{null}</Screen>;
}
