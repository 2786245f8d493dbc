import { AccountFeature } from './AccountFeature';
import { BookingsFeature } from './BookingsFeature';
import { BusinessFeature } from './BusinessFeature';
import { ClientNamesFeature } from './ClientNamesFeature';
import { LoyaltyFeature } from './LoyaltyFeature';
import { NotificationsFeature } from './NotificationsFeature';
import { SalesFeature } from './SalesFeature';

export class Features {
  readonly account = new AccountFeature();
  readonly sales = new SalesFeature();
  readonly bookings = new BookingsFeature();
  readonly business = new BusinessFeature();
  readonly clientNames = new ClientNamesFeature();
  readonly loyalty = new LoyaltyFeature();
  readonly notifications = new NotificationsFeature();
}
