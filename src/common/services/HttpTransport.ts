import type { AxiosRequestConfig } from 'axios';

export interface HttpTransport {
  baseUrl: string;
  adapter: AxiosRequestConfig['adapter'];
}
