import { expect, type APIRequestContext, type FileChooser, type Page } from '@playwright/test';

import type { Document, DocumentList, StoredFile } from '../../src/shared/api/generated/client';

type SampleName =
  'estimate' | 'revised-estimate' | 'unreconciled-estimate' | 'measurement-report' | 'letter';

/** Returns the sample in the form that file inputs and multipart requests accept. */
export async function downloadSample(api: APIRequestContext, name: SampleName) {
  const response = await api.get(`dev/samples/${name}.pdf`);
  return { name: `${name}.pdf`, mimeType: 'application/pdf', buffer: await response.body() };
}

export async function listDocuments(api: APIRequestContext, claimId: string) {
  const list: DocumentList = await (await api.get(`claims/${claimId}/documents`)).json();
  return list.documents;
}

/** Resolves with the document's id once the server has read it. */
export async function uploadSampleEstimate(
  api: APIRequestContext,
  claimId: string,
  name: SampleName = 'estimate',
): Promise<string> {
  const multipart = { file: await downloadSample(api, name) };
  const file: StoredFile = await (await api.post('files', { multipart })).json();
  const response = await api.post(`claims/${claimId}/documents`, { data: { file_ids: [file.id] } });
  const { id }: Document = await response.json();
  await expect
    .poll(() => listDocuments(api, claimId))
    .not.toContainEqual(expect.objectContaining({ id, parse_status: 'pending' }));
  return id;
}

/** Presses the last button named `buttonName`, and chooses `files` in the dialog that it opens. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).last().click();
  await (await fileChooser).setFiles(files);
}
