import { buildClaim, buildOpenedClaim } from '../../../../test/builders/claim';
import { getNextTab } from '../domain/claimSteps';

test.each([
  ['without an estimate', 'Documents', buildClaim()],
  ['without roof answers', 'RoofQuestions', buildClaim({ baseline_document_id: 'document' })],
  [
    'that is analyzed',
    'Findings',
    buildClaim({ baseline_document_id: 'document', has_roof_profile: true }),
  ],
  ['that is opened', 'Counter', buildOpenedClaim()],
  ['that is sent', 'Timeline', buildOpenedClaim({ status: 'sent' })],
])('a claim %s opens on %s', (_, expectedTab, claim) => {
  expect(getNextTab(claim)).toBe(expectedTab);
});
