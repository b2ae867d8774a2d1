import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  EmptyState,
  QueryView,
  ScreenBody,
  ScreenFooter,
} from '../../../shared/ui';
import { PhotoProgress } from '../components/PhotoProgress';
import { PhotoRow } from '../components/PhotoRow';
import { PhotoSheet } from '../components/PhotoSheet';
import { ShotCard } from '../components/ShotCard';
import { usePhotosScreen } from '../hooks/usePhotosScreen';

export function PhotosScreen() {
  const { t } = useTranslation('photos');
  const model = usePhotosScreen();
  const { viewedEntry } = model;
  return (
    <QueryView query={model.photosQuery}>
      {() => (
        <>
          {model.requiredCount > 0 ? (
            <ShotList model={model} />
          ) : (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )}
          <ScreenFooter>
            <Button
              label={t('next')}
              variant={model.takenCount === model.requiredCount ? 'primary' : 'secondary'}
              onPress={model.showSendTab}
            />
          </ScreenFooter>
          {viewedEntry && (
            <PhotoSheet
              entry={viewedEntry}
              isRemoving={model.isRemoving}
              onPick={file => model.addPhoto(viewedEntry.shot, file)}
              onRemove={() => model.removePhoto(viewedEntry)}
              onClose={model.closeViewer}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function ShotList({ model }: { model: ReturnType<typeof usePhotosScreen> }) {
  return (
    <ScreenBody onRefresh={model.photosQuery.refetch}>
      <PhotoProgress takenCount={model.takenCount} requiredCount={model.requiredCount} />
      {model.neededEntries.map(entry => (
        <ShotCard
          key={entry.shot}
          entry={entry}
          onPick={file => model.addPhoto(entry.shot, file)}
          onDismissRefusal={() => model.dismissRefusal(entry.shot)}
        />
      ))}
      {model.takenEntries.length > 0 && (
        <CardList>
          {model.takenEntries.map(entry => (
            <PhotoRow key={entry.shot} entry={entry} onPress={() => model.openViewer(entry.shot)} />
          ))}
        </CardList>
      )}
    </ScreenBody>
  );
}
