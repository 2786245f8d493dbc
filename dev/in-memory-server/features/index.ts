import { AccountFeature } from './AccountFeature';
import { AgendaFeature } from './AgendaFeature';
import { BookingsFeature } from './BookingsFeature';
import { BusinessFeature } from './BusinessFeature';
import { BusinessSettingsFeature } from './BusinessSettingsFeature';
import { ChargeFeature } from './ChargeFeature';
import { ClientNamesFeature } from './ClientNamesFeature';
import { ClientsFeature } from './ClientsFeature';
import { DiscoveryFeature } from './DiscoveryFeature';
import { LoyaltyFeature } from './LoyaltyFeature';
import { NotificationsFeature } from './NotificationsFeature';
import { SalesFeature } from './SalesFeature';
import { TeamFeature } from './TeamFeature';

export class Features {
  readonly account = new AccountFeature();
  readonly agenda = new AgendaFeature();
  readonly clients = new ClientsFeature();
  readonly sales = new SalesFeature();
  readonly bookings = new BookingsFeature();
  readonly business = new BusinessFeature();
  readonly businessSettings = new BusinessSettingsFeature(this.account, this.business);
  readonly clientNames = new ClientNamesFeature();
  readonly discovery = new DiscoveryFeature();
  readonly loyalty = new LoyaltyFeature();
  readonly charge = new ChargeFeature(this.loyalty, this.clientNames);
  readonly notifications = new NotificationsFeature();
  readonly team = new TeamFeature();
}
