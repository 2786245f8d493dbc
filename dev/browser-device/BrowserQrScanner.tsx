import { Button } from '@/components/shared/Button';
import { Row, spacing } from '@/design-system';
import type { QrScannerProps } from '@/device/device';
import decodeQr from 'jsqr';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { chooseFile } from './browserFiles';

const QR_SELECTOR = '[aria-label="Payment QR code"] svg';
const QUIET_ZONE_PIXELS = 32;

// Each preview tab answers a request with a picture of the QR code that it shows, if any.
const channel = new BroadcastChannel('tenora-preview-camera');
channel.addEventListener('message', ({ data }) => {
  const qrCode = data === 'request' && document.querySelector(QR_SELECTOR);
  if (qrCode)
    channel.postMessage(
      new Blob([new XMLSerializer().serializeToString(qrCode)], { type: 'image/svg+xml' }),
    );
});

/** Returns the text of the QR code in `picture`, or an empty string when there is none. */
async function readQrCode(picture: Blob): Promise<string> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(picture) });
  await image.decode();
  const [width, height] = [
    image.width + 2 * QUIET_ZONE_PIXELS,
    image.height + 2 * QUIET_ZONE_PIXELS,
  ];
  const context = new OffscreenCanvas(width, height).getContext(
    '2d',
  ) as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, QUIET_ZONE_PIXELS, QUIET_ZONE_PIXELS);
  return decodeQr(context.getImageData(0, 0, width, height).data, width, height)?.data ?? '';
}

/** Stands in for the camera: decodes the code shown in another preview tab, or in a picture. */
export function BrowserQrScanner({ onScan }: QrScannerProps): ReactElement {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data instanceof Blob) void readQrCode(data).then(onScan);
    }
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  }, [onScan]);

  async function scanPicture(): Promise<void> {
    const picture = await chooseFile('image/*');
    if (picture) onScan(await readQrCode(picture));
  }

  return (
    <Row gap="sm" justify="center" wrap style={styles.controls}>
      <Button
        label="Scan other tab"
        variant="onGradient"
        isCompact
        onPress={() => channel.postMessage('request')}
      />
      <Button label="Scan a picture" variant="onGradient" isCompact onPress={scanPicture} />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0, bottom: spacing.xxl },
});
