import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from './nativePhotoPicker';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///saved.${format}` }),
      }),
    }),
  },
}));

function setPickedWidth(width: number) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///original.heic', width, height: 900 }],
  });
}

beforeEach(() => mockResize.mockClear());

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickPhoto('original')).toBeNull();
});

it('uploads a HEIC photo as JPEG', async () => {
  setPickedWidth(1200);

  const photo = await pickPhoto('original');

  expect(photo?.file).toEqual({ uri: 'file:///saved.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
});

it('downsizes a photo wider than 1600 pixels', async () => {
  setPickedWidth(4032);

  await pickPhoto('original');

  expect(mockResize).toHaveBeenCalledWith({ width: 1600 });
});

it('does not enlarge a small photo', async () => {
  setPickedWidth(800);

  await pickPhoto('original');

  expect(mockResize).not.toHaveBeenCalled();
});
