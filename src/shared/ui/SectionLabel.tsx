import { Text } from './Text';

export function SectionLabel({ label }: { label: string }) {
  return (
    <Text role="heading" variant="label" color="muted-foreground" className="shrink pt-1">
      {label}
    </Text>
  );
}
