import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { formatDate } from '../../../shared/format';
import { CardListItem, EmptyState, Notice, QueryView } from '../../../shared/ui';
import { CollectionCard } from '../components/CollectionCard';
import { ComparisonCard } from '../components/ComparisonCard';
import { EventRow } from '../components/EventRow';
import { FollowupCard } from '../components/FollowupCard';
import { MailSheet } from '../components/MailSheet';
import { TimelineFooter } from '../components/TimelineFooter';
import { useTimelineScreen } from '../hooks/useTimelineScreen';

export function TimelineScreen() {
  const { t } = useTranslation('timeline');
  const model = useTimelineScreen();
  const { claim, collection, comparison } = model;
  const cards = (
    <View className="gap-3 pb-3">
      {claim.has_due_followup && <FollowupCard claim={claim} />}
      {claim.job_completed_at && collection && (
        <CollectionCard claim={claim} collection={collection} />
      )}
      {comparison && <ComparisonCard claim={claim} comparison={comparison} />}
      {!claim.has_due_followup && claim.next_reminder_at && (
        <Notice
          tone="neutral"
          icon={Bell}
          title={t('nextReminder', { date: formatDate(claim.next_reminder_at) })}
        />
      )}
    </View>
  );
  return (
    <>
      <QueryView query={model.eventsQuery}>
        {events =>
          events.length === 0 ? (
            <EmptyState icon={Clock} title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <FlatList
              data={events}
              renderItem={({ item, index }) => (
                <CardListItem index={index} itemCount={events.length}>
                  <EventRow event={item} onPress={title => model.showEvent(item, title)} />
                </CardListItem>
              )}
              ListHeaderComponent={cards}
              contentContainerClassName="px-5 pb-10 pt-4"
              {...model.refreshProps}
            />
          )
        }
      </QueryView>
      {model.isOpened && <TimelineFooter claim={claim} />}
      {model.selectedMail && (
        <MailSheet
          mail={model.selectedMail}
          documents={model.documents}
          onShowFiles={model.showFiles}
          onClose={model.closeMail}
        />
      )}
    </>
  );
}
