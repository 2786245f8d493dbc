import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '@/components/navigation/LightStatusBar';
import { IconButton } from '@/components/shared/IconButton';
import { useDevice } from '@/config/dependencies';
import { Column, createStyles, radius, Row, spacing, Text } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { parseChargeLink } from '@/utils/chargeLink';
import { playHaptic } from '@/utils/haptics';

const FOREIGN_CODE_MESSAGE = "That isn't a Tenora code. Scan the one on the business's phone.";
const FOREIGN_CODE_DURATION_MS = 3000;
const FRAME_WIDTH_RATIO = 0.66;
const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** Runs the camera while it is mounted, and reports one charge code per mount. */
export function Viewfinder({
  onChargeScanned,
}: {
  onChargeScanned: (chargeId: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { QrScanner } = useDevice().camera;
  const { top } = useSafeAreaInsets();
  const frameSize = useWindowDimensions().width * FRAME_WIDTH_RATIO;
  const hasReportedRef = useRef(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isForeignCode, setIsForeignCode] = useState(false);
  useAnnouncement(isForeignCode ? FOREIGN_CODE_MESSAGE : undefined);

  useEffect(() => {
    if (!isForeignCode) return;
    const timer = setTimeout(() => setIsForeignCode(false), FOREIGN_CODE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isForeignCode]);

  function handleScan(text: string): void {
    if (hasReportedRef.current) return;
    const chargeId = parseChargeLink(text);
    if (!chargeId) return setIsForeignCode(true);
    hasReportedRef.current = true;
    playHaptic('impact');
    onChargeScanned(chargeId);
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <QrScanner isTorchOn={isTorchOn} onScan={handleScan} />
      <Row justify="space-between" style={[styles.header, { paddingTop: top + spacing.sm }]}>
        <Text role="heading" variant="display" color="onGradient">
          Scan
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
          variant="onGradient"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <Column
        flex={1}
        align="center"
        justify="center"
        gap="xxl"
        paddingX="xxxl"
        style={styles.overlay}
      >
        <View style={{ width: frameSize, height: frameSize }}>
          {CORNER_ROTATIONS.map((rotate) => (
            <View key={rotate} style={[styles.cornerLayer, { transform: [{ rotate }] }]}>
              <View style={[styles.corner, isForeignCode && styles.warningCorner]} />
            </View>
          ))}
        </View>
        <Column paddingX="lg" paddingY="md" style={styles.caption}>
          <Text variant="bodyStrong" color={isForeignCode ? 'reward' : 'onGradient'} align="center">
            {isForeignCode ? FOREIGN_CODE_MESSAGE : 'After paying, point at the code'}
          </Text>
        </Column>
      </Column>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ink },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.scrim,
  },
  overlay: { pointerEvents: 'none' },
  cornerLayer: { position: 'absolute', width: '100%', height: '100%' },
  corner: {
    width: 52,
    height: 52,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radius.xxl,
    borderColor: colors.onGradient,
  },
  warningCorner: { borderColor: colors.reward },
  caption: { borderRadius: radius.lg, backgroundColor: colors.scrim },
}));
