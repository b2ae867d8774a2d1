import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import type { Document, ReceivedMail } from '../../../shared/api';
import { Card, CardList, ListRow, Notice, Sheet, Text } from '../../../shared/ui';

interface MailSheetProps {
  mail: ReceivedMail;
  /** All documents of the claim. */
  documents: Document[];
  onShowFiles(title: string, fileIds: string[]): void;
  onClose(): void;
}

export function MailSheet({ mail, documents, onShowFiles, onClose }: MailSheetProps) {
  const { t } = useTranslation('timeline');
  const attachments = documents.filter(({ id }) => mail.document_ids.includes(id));
  return (
    <Sheet title={t('mail.title')} onClose={onClose}>
      {attachments.length > 0 && (
        <CardList>
          {attachments.map(({ id, name, file_ids }) => {
            const title = name ?? t('mail.attachment');
            return (
              <ListRow
                key={id}
                icon={FileText}
                title={title}
                onPress={() => onShowFiles(title, file_ids)}
              />
            );
          })}
        </CardList>
      )}
      {mail.has_unreadable_attachment && (
        <Notice tone="warning" title={t('mail.unreadable')} message={t('mail.unreadableHint')} />
      )}
      <MailCard
        subject={mail.subject}
        addressLine={t('mail.from', { address: mail.sender })}
        text={mail.text}
      />
    </Sheet>
  );
}

export function MailCard({
  subject,
  addressLine,
  text,
}: {
  subject: string;
  addressLine: string;
  text: string;
}) {
  return (
    <Card>
      <Text variant="bodyStrong">{subject}</Text>
      <Text variant="secondary" color="muted-foreground" className="-mt-2" selectable>
        {addressLine}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
