import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Sale, SalesPeriod } from '@/api/generated';
import { Avatar } from '@/components/shared/Avatar';
import { ListItem } from '@/components/shared/ListItem';
import { TintedIcon } from '@/components/shared/TintedIcon';
import { Column, Text, type TextVariant } from '@/design-system';
import { formatDate, formatTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import { joinDetails, joinNames } from '@/utils/text';
import { getSaleClientName } from './salesText';

export function SaleAvatar({ sale: { client, clientKind } }: { sale: Sale }): ReactElement {
  if (client) return <Avatar name={client.name} photoUrl={client.photoUrl} />;
  return <TintedIcon name={clientKind === 'walk_in' ? 'walk' : 'account-outline'} tone="neutral" />;
}

export function SaleAmount({ sale, variant }: { sale: Sale; variant: TextVariant }): ReactElement {
  const isVoided = sale.status === 'voided';
  return (
    <Text
      variant={variant}
      color={isVoided ? 'textSecondary' : 'text'}
      isTabular
      style={isVoided && styles.voidedAmount}
    >
      {formatCents(sale.amountCents)}
    </Text>
  );
}

export function SaleItem({ sale, period }: { sale: Sale; period: SalesPeriod }): ReactElement {
  const time = formatTime(sale.paidAt);
  return (
    <ListItem
      leading={<SaleAvatar sale={sale} />}
      title={getSaleClientName(sale)}
      subtitle={joinDetails(
        period === 'day' ? time : formatDate(sale.paidAt),
        joinNames(sale.services) || `With ${sale.staffName}`,
      )}
      detail={
        <Column align="flex-end">
          <SaleAmount sale={sale} variant="bodyStrong" />
          {sale.status === 'voided' && (
            <Text variant="captionStrong" color="danger">
              Voided
            </Text>
          )}
          {sale.status === 'paid' && sale.discountCents > 0 && (
            <Text variant="captionStrong" color="rewardText">
              Treat
            </Text>
          )}
        </Column>
      }
      onPress={() => router.push(`/business/sales/${sale.id}`)}
    />
  );
}

const styles = StyleSheet.create({ voidedAmount: { textDecorationLine: 'line-through' } });
