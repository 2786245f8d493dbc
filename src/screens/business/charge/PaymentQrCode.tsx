import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Column, radius, useTheme } from '@/design-system';
import { createChargeLink } from '@/utils/chargeLink';

const MIN_SIZE = 144;
const MAX_SIZE = 252;
/** What the code's own padding and the rest of the screen take. */
const RESERVED_WIDTH = 120;
const RESERVED_HEIGHT = 424;

/** Dark on white in both themes, with a quiet zone, because scanners need that contrast. */
export const PaymentQrCode = memo(function PaymentQrCode({
  chargeId,
}: {
  chargeId: string;
}): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width - RESERVED_WIDTH, height - RESERVED_HEIGHT, MAX_SIZE);
  return (
    <Column
      accessible
      role="img"
      aria-label="Payment QR code"
      padding="xxl"
      style={{ borderRadius: radius.xxl, backgroundColor: colors.paper }}
    >
      <QRCode
        value={createChargeLink(chargeId)}
        size={Math.max(MIN_SIZE, availableSize)}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </Column>
  );
});
