import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { type Charge, useListUnpaidChargesPagesInfiniteQuery } from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Divider, Panel } from '@/components/shared/Panel';
import { QueryList } from '@/components/shared/QueryList';
import { Column, Icon, Row, Text, Touchable } from '@/design-system';
import { useMembership } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { formatDate, formatTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails, joinNames } from '@/utils/text';
import { CountdownPill } from './ChargeCountdown';
import { useUnpaidChargeActions } from './useUnpaidChargeActions';

function ChargeLink({
  charge,
  fetchedAtMs,
}: {
  charge: Charge;
  fetchedAtMs: number;
}): ReactElement {
  const { id, amountCents, discountCents, services, details } = charge;
  const description = joinDetails(
    details?.customer?.name,
    joinNames(services),
    discountCents > 0 && `${formatCents(discountCents)} Treat`,
  );
  return (
    <Touchable role="button" onPress={() => router.push(`/business/charges/${id}`)}>
      <Column gap="xxs" padding="lg">
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {formatCents(amountCents)}
            </Text>
          </Column>
          <CountdownPill charge={charge} fetchedAtMs={fetchedAtMs} />
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
        {description ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        {details && (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              `${formatDate(details.createdAt)}, ${formatTime(details.createdAt)}`,
              `with ${details.staffName}`,
            )}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export function UnpaidChargesScreen(): ReactElement {
  const { businessId } = useMembership();
  const toast = useToast();
  const query = useListUnpaidChargesPagesInfiniteQuery({ businessId });
  const actions = useUnpaidChargeActions(() => toast.showSuccess('Sale recorded'));

  function renderCharge(charge: Charge): ReactElement {
    const amountText = formatCents(charge.amountCents);
    return (
      <Panel>
        <ChargeLink charge={charge} fetchedAtMs={query.fulfilledTimeStamp ?? 0} />
        <Divider />
        <Row gap="sm" padding="md" wrap>
          <Button
            label="Record sale"
            accessibilityLabel={`Record sale of ${amountText}`}
            variant="tinted"
            isCompact
            isFlexible
            isLoading={actions.recordingChargeId === charge.id}
            onPress={() => actions.startRecording(charge)}
          />
          <Button
            label="Cancel"
            accessibilityLabel={`Cancel charge of ${amountText}`}
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => actions.startCancelling(charge)}
          />
        </Row>
      </Panel>
    );
  }

  return (
    <Screen title="Unpaid charges" subtitle="Codes that nobody has scanned" isScrollable={false}>
      <QueryList
        query={query}
        layout="cards"
        getKey={({ id }) => id}
        renderItem={renderCharge}
        empty={
          <MessageView
            icon="check-all"
            tone="success"
            title="Nothing unpaid"
            message="Close a code before it's scanned and it waits here, so you can serve the next client."
            action={{ label: 'New charge', onPress: () => router.dismissTo('/business/charge') }}
          />
        }
      />
      {actions.sheet}
    </Screen>
  );
}
