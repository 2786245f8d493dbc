import type { ReactElement } from 'react';
import { type SaleDetail, useVoidChargeMutation } from '@/api/generated';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Column, Icon, type IconName, Row, Text } from '@/design-system';
import { useToast } from '@/hooks/useToast';
import { formatCents } from '@/utils/money';

interface Consequence {
  icon: IconName;
  text: string;
}

function listConsequences(sale: SaleDetail): Consequence[] {
  const { outcome, discountCents, clientKind, amountCents } = sale;
  const consequences: (Consequence | false)[] = [
    amountCents > 0 && {
      icon: 'chart-box-outline',
      text: `Your sales go down by ${formatCents(amountCents)}.`,
    },
    outcome === 'visit_added' && {
      icon: 'card-remove-outline',
      text: 'The visit comes off their card.',
    },
    outcome === 'reward_earned' && {
      icon: 'gift-off-outline',
      text: 'They lose the Treat this visit earned, and their card goes back to 9/10.',
    },
    discountCents > 0 && { icon: 'gift-outline', text: 'They get back the Treat they used.' },
    clientKind === 'customer' && { icon: 'bell-outline', text: 'We let them know.' },
  ];
  return consequences.filter((consequence) => consequence !== false);
}

interface VoidSaleSheetProps {
  sale: SaleDetail;
  onClose: () => void;
}

export function VoidSaleSheet({ sale, onClose }: VoidSaleSheetProps): ReactElement {
  const toast = useToast();
  const [voidCharge, { isLoading, error }] = useVoidChargeMutation();

  async function voidSale(): Promise<void> {
    const result = await voidCharge({ chargeId: sale.id });
    if (result.error) return;
    toast.showSuccess('Sale voided');
    onClose();
  }

  return (
    <ConfirmSheet
      title="Void this sale?"
      message="This can't be undone. Tenora moves no money, so give any refund at the counter."
      confirmLabel="Void sale"
      cancelLabel="Keep sale"
      isDestructive
      isLoading={isLoading}
      error={error}
      onConfirm={voidSale}
      onClose={onClose}
    >
      <Column gap="md">
        {listConsequences(sale).map(({ icon, text }) => (
          <Row key={text} gap="md">
            <Icon name={icon} color="accent" />
            <Text>{text}</Text>
          </Row>
        ))}
      </Column>
    </ConfirmSheet>
  );
}
