import axios, { AxiosError } from 'axios';

/** Awaits `handleResponse(requestConfig)` before each response reaches the app. */
export function interceptResponses(handleResponse) {
  const sendRequest = axios.getAdapter('http');
  jest.replaceProperty(axios.defaults, 'adapter', async config => {
    const response = await sendRequest(config);
    await handleResponse(config);
    return response;
  });
}

/**
 * Fails the first request to `path` with a network error, once `delayPromise` has resolved. Call it
 * before sign-in, which creates the API client.
 */
export function failFirstRequest(path, delayPromise = Promise.resolve()) {
  const sendRequest = axios.getAdapter('http');
  let hasFailed = false;
  jest.replaceProperty(axios.defaults, 'adapter', async config => {
    if (hasFailed || config.url !== path) return sendRequest(config);
    hasFailed = true;
    await delayPromise;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
}
