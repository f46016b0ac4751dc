import type {AxiosInstance, AxiosRequestConfig, AxiosResponse} from 'axios';
import {debounce} from 'es-toolkit';

/** For a GET, `config.timeout` counts from the last received data, so that a large response finishes on a slow link. */
export async function sendHttpRequest(
  http: AxiosInstance,
  config: AxiosRequestConfig & {timeout: number},
): Promise<AxiosResponse> {
  const {method, onDownloadProgress, signal, timeout} = config;
  if (method !== 'GET' || signal?.aborted) {
    return http.request(config);
  }
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const scheduleAbort = debounce(abortRequest, timeout);
  scheduleAbort();
  signal?.addEventListener?.('abort', abortRequest);
  try {
    return await http.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: event => {
        scheduleAbort();
        onDownloadProgress?.(event);
      },
    });
  } finally {
    scheduleAbort.cancel();
    signal?.removeEventListener?.('abort', abortRequest);
  }
}
