import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Column, Text } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCents } from '@/utils/money';
import type { ChargeDraftForm } from './chargeDraft';

const DENSE_AMOUNT_STYLE = { fontSize: 36, lineHeight: 42, letterSpacing: -1 };
/** Leaves room for the error within the same height, so that the keypad does not move. */
const DENSE_INVALID_AMOUNT_STYLE = { fontSize: 22, lineHeight: 24, letterSpacing: -0.4 };

export function AmountDisplay({
  form: { control },
  isDense,
}: {
  form: ChargeDraftForm;
  isDense: boolean;
}): ReactElement {
  const { cents, errorMessage } = useWatch({ control, name: 'amount' });
  const amountText = formatCents(cents);
  useAnnouncement(errorMessage ?? (cents > 0 ? amountText : undefined));

  return (
    <Column align="center" justify="center" style={{ flexGrow: 1 }}>
      <Text
        variant="amount"
        color={cents === 0 ? 'textSecondary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isDense && (errorMessage ? DENSE_INVALID_AMOUNT_STYLE : DENSE_AMOUNT_STYLE)}
      >
        {amountText}
      </Text>
      {errorMessage ? (
        <Text variant="labelStrong" color="danger" align="center">
          {errorMessage}
        </Text>
      ) : null}
    </Column>
  );
}
