import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

export function InfoRow({
  label,
  value,
}: {
  label: string;
  value: string | number | null | undefined;
}) {
  return (
    <Row alignItems="flex-start" gap="md" accessible>
      <Text color="textSecond" maxWidth="50%">
        {label}
      </Text>
      <Text variant="bodyMedium" flex={1} textAlign="right" selectable>
        {value ?? '–'}
      </Text>
    </Row>
  );
}
