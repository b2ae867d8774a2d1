import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { sendRequest } from '../../src/shared/api/httpClient';
import { useServices } from '../../src/shared/services';
import { Button, Card, SectionLabel, Text } from '../../src/shared/ui';

const VISIBLE_MAIL_COUNT = 10;

interface CapturedMail {
  recipient: string;
  subject: string;
  text: string;
  attachment_name: string | null;
}

export function MailList() {
  const { apiUrl } = useServices();
  const { data: messages = [] } = useQuery({
    queryKey: ['devMail', 'transient'],
    queryFn: () => sendRequest<CapturedMail[]>({ url: '/dev/mail' }),
    refetchInterval: 1000,
  });
  const cards = messages.map((mail, index) => (
    <Card key={index}>
      <Text variant="bodyStrong" selectable>
        {mail.subject}
      </Text>
      <Text variant="secondary" color="muted-foreground" selectable>
        {`To ${mail.recipient}\n\n${mail.text.trim()}`}
      </Text>
      {mail.attachment_name && (
        <Button
          label={mail.attachment_name}
          variant="secondary"
          onPress={() => Linking.openURL(`${apiUrl}/dev/mail/${index}/attachment`)}
        />
      )}
    </Card>
  ));
  return (
    <>
      <SectionLabel label={`Captured mail (${messages.length})`} />
      {cards.slice(-VISIBLE_MAIL_COUNT).reverse()}
    </>
  );
}
