import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { Divider, Panel } from '@/components/shared/Panel';
import { Column, Icon, Row, Text, Touchable } from '@/design-system';
import { formatDate, formatTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails, joinNames } from '@/utils/text';
import { CountdownPill, type CountdownProps } from './ChargeCountdown';
import type { UnpaidChargeActions } from './useUnpaidChargeActions';

function ChargeLink({ charge, fetchedAtMs }: CountdownProps): ReactElement {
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

interface UnpaidChargePanelProps extends CountdownProps {
  actions: UnpaidChargeActions;
}

export function UnpaidChargePanel({
  charge,
  fetchedAtMs,
  actions,
}: UnpaidChargePanelProps): ReactElement {
  const amountText = formatCents(charge.amountCents);
  return (
    <Panel>
      <ChargeLink charge={charge} fetchedAtMs={fetchedAtMs} />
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
