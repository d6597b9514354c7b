import type { HttpTransport } from '../HttpTransport';

interface HttpTransportOptions {
  apiUrl: string | undefined;
  isHttpsRequired: boolean;
}

export function createHttpTransport({
  apiUrl,
  isHttpsRequired,
}: HttpTransportOptions): HttpTransport {
  if (!apiUrl || !/^https?:\/\/[^\s/]+\S*$/i.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's URL, such as https://frostline.example.com; received "${apiUrl ?? ''}"`
    );
  }
  if (isHttpsRequired && !/^https:/i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build; received "${apiUrl}"`);
  }
  return { baseUrl: apiUrl, adapter: 'xhr' };
}
