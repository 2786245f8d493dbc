import { getApiUrl } from './apiUrl';

const mockExpoConfig: { hostUri?: string } = {};

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return mockExpoConfig;
  },
}));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete mockExpoConfig.hostUri;
});

it('uses EXPO_PUBLIC_API_URL without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.tenora.example/';

  expect(getApiUrl()).toBe('https://api.tenora.example');
});

it("uses Metro's host in a development build", () => {
  mockExpoConfig.hostUri = 'laptop.example:8081';

  expect(getApiUrl()).toBe('http://laptop.example:3000');
});

it('names the missing variable in a release build', () => {
  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be set');
});
