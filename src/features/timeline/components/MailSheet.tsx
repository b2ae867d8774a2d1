import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { MailCard } from './MailCard';
import type { Document, ReceivedMail } from '../../../shared/api';
import { CardList, ListRow, Notice, Sheet } from '../../../shared/ui';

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
