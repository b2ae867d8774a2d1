import { act, screen } from '@testing-library/react-native';

import { mockApi, stubError } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { sendRequest } from '../../api/httpClient';

test('a response that arrives after its session has ended is rejected', async () => {
  let sendResponse!: (response: [number]) => void;
  mockApi.onPost('/files').reply(() => new Promise(resolve => (sendResponse = resolve)));
  stubError('GET', '/prices', 401, { code: 'unauthorized', message: 'Sign in again.' });
  await renderApp();
  await screen.findByText('No claims yet');
  const upload = sendRequest({ method: 'POST', url: '/files' });
  await act(() => Promise.allSettled([sendRequest({ url: '/prices' })]));
  await screen.findByLabelText('Work email');

  sendResponse([201]);

  await expect(upload).rejects.toThrow('The session ended');
});
