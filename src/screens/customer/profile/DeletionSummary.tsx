import type { ReactElement } from 'react';
import type { AccountDeletionPreview } from '@/api/generated';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { PanelList } from '@/components/shared/Panel';
import { Section } from '@/components/shared/Section';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Text } from '@/design-system';
import { formatCount } from '@/utils/text';

function describeClosure({
  name,
  upcomingBookingCount,
}: AccountDeletionPreview['closingBusinesses'][number]): string {
  const closure = `${name} will close. It leaves Tenora, its team loses access and its contacts are erased.`;
  if (upcomingBookingCount === 0) return closure;
  return `${closure} We'll cancel ${formatCount(upcomingBookingCount, 'upcoming booking')} there and tell the customers who have the app.`;
}

export function DeletionSummary({ preview }: { preview: AccountDeletionPreview }): ReactElement {
  const { closingBusinesses, leavingBusinesses, upcomingBookingCount, visitCount, rewardCount } =
    preview;
  return (
    <>
      <Text color="textSecondary">
        This is permanent. To come back, you&apos;d need a new invite code and would start from
        zero.
      </Text>
      {closingBusinesses.map((business) => (
        <Notice
          key={business.id}
          tone="danger"
          icon="store-off-outline"
          message={describeClosure(business)}
        />
      ))}
      <Section title="What you lose">
        <PanelList>
          {rewardCount > 0 && (
            <ListItem
              title={formatCount(rewardCount, 'Treat')}
              subtitle="Earned and not used yet"
              leading={<TintedIcon name="gift-outline" tone="reward" />}
            />
          )}
          {visitCount > 0 && (
            <ListItem
              title={formatCount(visitCount, 'visit')}
              subtitle="Collected on your cards"
              leading={<TintedIcon name="wallet-outline" />}
            />
          )}
          {upcomingBookingCount > 0 && (
            <ListItem
              title={formatCount(upcomingBookingCount, 'upcoming booking')}
              subtitle="Cancelled for you"
              leading={<TintedIcon name="calendar-remove" />}
            />
          )}
          {leavingBusinesses.map(({ id, name }) => (
            <ListItem
              key={id}
              title={name}
              subtitle="Your access as a team member"
              leading={<TintedIcon name="account-group-outline" />}
            />
          ))}
          <ListItem
            title="Your profile"
            subtitle="Name, photo, phone or e-mail, reviews, favourites and invite codes"
            leading={<TintedIcon name="account-outline" />}
          />
        </PanelList>
      </Section>
      <Text variant="label" color="textSecondary">
        Businesses keep the amounts you paid in their sales, under “Deleted customer”.
      </Text>
    </>
  );
}
