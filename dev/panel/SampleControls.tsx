import { useMutation, useQueryClient } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';

import {
  createClaim,
  createDocument,
  listClaims,
  listDocuments,
  uploadLocalFile,
} from '../../src/shared/api';
import { sendRequest } from '../../src/shared/api/httpClient';
import { invalidateClaim } from '../../src/shared/query';
import { useServices } from '../../src/shared/services';
import { Button, IconButton, SectionLabel, showToast } from '../../src/shared/ui';

const POLL_INTERVAL_MS = 200;
const SAMPLE_ADDRESS = '4821 Pecan Hollow Dr, Plano, TX 75024';
const SAMPLES = [
  { name: 'estimate', label: 'Estimate' },
  { name: 'unreconciled-estimate', label: 'Estimate with a lost row' },
  { name: 'measurement-report', label: 'Measurement report' },
  { name: 'letter', label: 'Letter' },
];

type Sample = (typeof SAMPLES)[number];

export function SampleControls() {
  const { fileSystem, sharing } = useServices();
  const queryClient = useQueryClient();

  async function downloadSample({ name, label }: Sample) {
    const content = await sendRequest<Blob>({
      url: `/dev/samples/${name}.pdf`,
      responseType: 'blob',
    });
    return fileSystem.saveDownload(content, `${label}.pdf`);
  }

  const save = useMutation({
    mutationFn: async (sample: Sample) => sharing.shareFile(await downloadSample(sample)),
  });
  const addition = useMutation({
    async mutationFn(sample: Sample) {
      const { claims } = await listClaims();
      const [newestClaim] = claims.sort(
        (first, second) => Date.parse(second.created_at) - Date.parse(first.created_at),
      );
      const claim = newestClaim ?? (await createClaim({ address: SAMPLE_ADDRESS }));
      const file = await uploadLocalFile(fileSystem, await downloadSample(sample));
      await createDocument(claim.id, { file_ids: [file.id] });
      await waitUntilParsed(claim.id);
      await invalidateClaim(queryClient, claim.id);
      showToast('success', `Added to ${claim.address}`);
    },
  });

  return (
    <>
      <SectionLabel label="Add a sample to the newest claim" />
      {SAMPLES.map(sample => (
        <View key={sample.name} className="flex-row items-center gap-2">
          <Button
            label={sample.label}
            variant="secondary"
            className="flex-1"
            isPending={addition.isPending && addition.variables === sample}
            onPress={() => addition.mutate(sample)}
          />
          <IconButton
            icon={Download}
            label={`Save ${sample.label}.pdf`}
            onPress={() => save.mutate(sample)}
          />
        </View>
      ))}
    </>
  );
}

async function waitUntilParsed(claimId: string) {
  while ((await listDocuments(claimId)).documents.at(-1)?.parse_status === 'pending') {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
