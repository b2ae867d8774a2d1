import axios, { type AxiosRequestConfig } from 'axios';

export const REQUEST_TIMEOUT_MS = 20_000;

/** `SessionProvider` adds the address, the token and the language. */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** The generated client sends every request through this function. */
export async function sendRequest<T>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<T> {
  const response = await httpClient.request<T>({ ...config, ...options });
  return response.data;
}
