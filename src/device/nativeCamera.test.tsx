import { fireEvent, render, screen } from '@testing-library/react-native';
import { nativeCamera } from './nativeCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const { QrScanner } = nativeCamera;

it('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<QrScanner isTorchOn={false} onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'tenora://pay/1' });

  expect(onScan).toHaveBeenCalledWith('tenora://pay/1');
});

it('scans only QR codes', () => {
  render(<QrScanner isTorchOn={false} onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

it('turns the torch on', () => {
  render(<QrScanner isTorchOn onScan={jest.fn()} />);

  expect(screen.root).toHaveProp('enableTorch', true);
});
