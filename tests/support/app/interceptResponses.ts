import axios from 'axios';

/** Awaits `handleResponse(requestConfig)` before each response reaches the app. */
export function interceptResponses(handleResponse) {
  const sendRequest = axios.getAdapter('http');
  jest.replaceProperty(axios.defaults, 'adapter', async config => {
    const response = await sendRequest(config);
    await handleResponse(config);
    return response;
  });
}
