import { Card, Text } from '../../../shared/ui';

interface MailCardProps {
  subject: string;
  addressLine: string;
  text: string;
}

export function MailCard({ subject, addressLine, text }: MailCardProps) {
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
