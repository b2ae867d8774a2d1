import { screen, waitFor } from '@testing-library/react-native';

import { buildClaim } from '../../../../test/builders/claim';
import { buildFindings } from '../../../../test/builders/counter';
import { listRequestBodies, stubResponse } from '../../../../test/mockApi';
import { pressButton, renderClaimTab } from '../../../../test/renderApp';
import type { RoofAnswers, SavedRoofProfile } from '../../../shared/api';

export const CLAIM = buildClaim({ baseline_document_id: 'document-1', has_roof_profile: true });
export const PROFILE_PATH = `/claims/${CLAIM.id}/roof-profile`;
export const PREFILL_PATH = `${PROFILE_PATH}/prefill`;
export const SAVE_LABEL = 'Save and find what’s missing';

export const REQUIRED_ANSWERS: RoofAnswers = {
  prior_covering: 'architectural',
  pitch_rise: 8,
  stories: 2,
  squares: '28.40',
  drip_edge_lf: '246',
};

export async function renderQuestions(saved: Partial<SavedRoofProfile> = {}) {
  const profile: SavedRoofProfile = { answers: {}, prefilled_fields: [], ...saved };
  stubResponse('GET', PROFILE_PATH, profile);
  stubResponse('PATCH', PROFILE_PATH, profile);
  stubResponse('GET', `/claims/${CLAIM.id}/findings`, buildFindings());
  const services = await renderClaimTab(CLAIM, 'Roof');
  await screen.findByLabelText('Squares');
  return services;
}

/** Presses Save and returns the body of the request that it sends. */
export async function saveAnswers() {
  const requestCount = listRequestBodies('PATCH', PROFILE_PATH).length;
  await pressButton(SAVE_LABEL);
  await waitFor(() => expect(listRequestBodies('PATCH', PROFILE_PATH)[requestCount]).toBeDefined());
  return listRequestBodies('PATCH', PROFILE_PATH)[requestCount];
}
