import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { TimelineEvent } from '../../../shared/api';
import { Button, CardList, CardListItem, EmptyState, QueryView } from '../../../shared/ui';
import { NextReminderCard } from '../../reminders';
import { CollectionCard } from '../components/CollectionCard';
import { ComparisonCard } from '../components/ComparisonCard';
import { EventRow } from '../components/EventRow';
import { FollowupCard } from '../components/FollowupCard';
import { MailSheet } from '../components/MailSheet';
import { TimelineFooter } from '../components/TimelineFooter';
import { useTimelineScreen } from '../hooks/useTimelineScreen';

type TimelineModel = ReturnType<typeof useTimelineScreen>;

export function TimelineScreen() {
  const { t } = useTranslation('timeline');
  const model = useTimelineScreen();
  return (
    <>
      <QueryView query={model.eventsQuery}>
        {events =>
          events.length === 0 ? (
            <EmptyState icon={Clock} title={t('empty.title')} message={t('empty.message')}>
              {model.isOpened && (
                <Button label={t('empty.action')} icon={Send} onPress={model.showSendTab} />
              )}
            </EmptyState>
          ) : (
            <EventList events={events} model={model} />
          )
        }
      </QueryView>
      {model.isOpened && <TimelineFooter claim={model.claim} />}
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

function EventList({ events, model }: { events: TimelineEvent[]; model: TimelineModel }) {
  // The comparison can fill the screen, so a reply that is the latest event goes above it.
  const latestReply = events[0].type === 'insurer_reply' ? events[0] : null;
  const listedEvents = events.filter(event => event !== latestReply);
  const renderEvent = (event: TimelineEvent) => (
    <EventRow event={event} onPress={title => model.showEvent(event, title)} />
  );
  return (
    <FlatList
      data={listedEvents}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={listedEvents.length}>
          {renderEvent(item)}
        </CardListItem>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {latestReply && <CardList>{renderEvent(latestReply)}</CardList>}
          <SummaryCards model={model} />
        </View>
      }
      contentContainerClassName="px-5 pb-10 pt-4"
      // Also applies to the cards' sheets, whose touches pass through this list.
      keyboardShouldPersistTaps="handled"
      {...model.refreshProps}
    />
  );
}

function SummaryCards({ model: { claim, collection, comparison } }: { model: TimelineModel }) {
  return (
    <>
      {claim.has_due_followup && <FollowupCard claim={claim} />}
      {claim.job_completed_at && collection && (
        <CollectionCard claim={claim} collection={collection} />
      )}
      {comparison && (
        <ComparisonCard key={comparison.revision_number} claim={claim} comparison={comparison} />
      )}
      {!claim.has_due_followup && claim.next_reminder_at && (
        <NextReminderCard dueAt={claim.next_reminder_at} />
      )}
    </>
  );
}
