import { mockApi } from '../../../../test/mockApi';
import { initializeI18n } from '../../i18n';
import { getErrorMessage } from '../errors';
import { downloadFile } from '../generated/client';
import { runTransfer } from '../transfers';

function getDownloadErrorMessage(status: number, body: string) {
  mockApi.onGet('/files/file-1').reply(status, new Blob([body]));
  return runTransfer(options => downloadFile('file-1', options)).catch(getErrorMessage);
}

beforeAll(() => initializeI18n('en'));

test('a refused download has the message of the server', async () => {
  const body = JSON.stringify({ code: 'not_found', message: 'We couldn’t find that.' });

  expect(await getDownloadErrorMessage(404, body)).toBe('We couldn’t find that.');
});

test('a download that a proxy refuses has the generic message', async () => {
  expect(await getDownloadErrorMessage(502, '<h1>Bad Gateway</h1>')).toMatch(
    /^Something went wrong/,
  );
});
