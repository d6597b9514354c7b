import { createHttpTransport } from '~/common/services/native/httpTransport';

describe('createHttpTransport', () => {
  it.each([undefined, '', 'frostline.example.com', 'https://'])(
    'names the setting when apiUrl is %p',
    apiUrl => {
      expect(() => createHttpTransport({ apiUrl, isHttpsRequired: false })).toThrow(
        "EXPO_PUBLIC_API_URL must be the server's URL"
      );
    }
  );

  it('rejects HTTP in a release build', () => {
    const apiUrl = 'http://frostline.example.com';
    expect(() => createHttpTransport({ apiUrl, isHttpsRequired: true })).toThrow('must use HTTPS');
  });

  it.each([
    ['https://frostline.example.com/api', true],
    ['http://localhost:3000', false],
  ])('accepts %s when isHttpsRequired is %s', (apiUrl, isHttpsRequired) => {
    expect(createHttpTransport({ apiUrl, isHttpsRequired }).baseUrl).toBe(apiUrl);
  });
});
