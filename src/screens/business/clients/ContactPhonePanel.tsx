import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useGetContactQuery } from '@/api/generated';
import { formatPhone } from '@/components/clients/clientText';
import { IconButton } from '@/components/shared/IconButton';
import { ListItem } from '@/components/shared/ListItem';
import { Notice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { Skeleton } from '@/components/shared/Skeleton';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { useDevice } from '@/config/dependencies';
import { Column, Row, Text } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';

export function ContactPhonePanel({ contactId }: { contactId: string }): ReactElement {
  const { businessId } = useMembership();
  const { openPhoneLink } = useDevice();
  const toast = useToast();
  const { data: contact, isFetching, refetch } = useGetContactQuery({ businessId, contactId });

  if (!contact && isFetching) return <Skeleton height={66} />;
  if (!contact) {
    return (
      <Notice
        tone="neutral"
        icon="phone-off-outline"
        message="We couldn't load their phone number."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }

  const { phone } = contact;
  if (!phone) {
    return (
      <Panel>
        <ListItem
          leading={<TintedIcon name="phone-plus-outline" />}
          title="Add a phone number"
          onPress={() => router.push(`/business/contacts/${contactId}`)}
        />
      </Panel>
    );
  }
  return (
    <Panel paddingX="lg" paddingY="md">
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="caption" color="textSecondary">
            Phone
          </Text>
          <Text variant="bodyStrong" selectable numberOfLines={1} adjustsFontSizeToFit>
            {formatPhone(phone)}
          </Text>
        </Column>
        <IconButton
          icon="message-text-outline"
          label="Send a text"
          color="accent"
          onPress={() => openPhoneLink('sms', phone).catch(toast.showError)}
        />
        <IconButton
          icon="phone-outline"
          label="Call"
          color="accent"
          onPress={() => openPhoneLink('tel', phone).catch(toast.showError)}
        />
      </Row>
    </Panel>
  );
}
