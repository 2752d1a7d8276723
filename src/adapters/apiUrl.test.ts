import buildAppConfig from '../../app.config';
import { resolveApiUrl } from './apiUrl';

test('resolveApiUrl prefers the configured URL', () => {
  expect(resolveApiUrl('https://api.test', 'laptop.test:8081')).toBe('https://api.test');
});

test("resolveApiUrl defaults to port 3000 on Metro's host", () => {
  expect(resolveApiUrl(undefined, 'laptop.test:8081')).toBe('http://laptop.test:3000');
});

describe('the app config', () => {
  const config = { name: 'Waddle' };

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['development', 'http://api.test'],
    ['production', 'https://api.test'],
  ])('accepts a %s build with %s', (NODE_ENV, EXPO_PUBLIC_API_URL) => {
    jest.replaceProperty(process.env, 'NODE_ENV', NODE_ENV);
    Object.assign(process.env, { EXPO_PUBLIC_API_URL });

    expect(buildAppConfig({ config })).toBe(config);
  });

  test.each(['', 'http://api.test'])(
    'rejects a production build with "%s"',
    (EXPO_PUBLIC_API_URL) => {
      jest.replaceProperty(process.env, 'NODE_ENV', 'production');
      Object.assign(process.env, { EXPO_PUBLIC_API_URL });

      expect(() => buildAppConfig({ config })).toThrow('a release build requires an https URL');
    },
  );
});
