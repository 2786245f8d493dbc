import { AccountFeature } from './AccountFeature';
import { BusinessFeature } from './BusinessFeature';
import { ClientNamesFeature } from './ClientNamesFeature';
import { LoyaltyFeature } from './LoyaltyFeature';
import { NotificationsFeature } from './NotificationsFeature';
import { SalesFeature } from './SalesFeature';

export class Features {
  readonly account = new AccountFeature();
  readonly sales = new SalesFeature();
  readonly business = new BusinessFeature();
  readonly clientNames = new ClientNamesFeature();
  readonly loyalty = new LoyaltyFeature();
  readonly notifications = new NotificationsFeature();
}
