import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

/** The value moves under its label when the two do not fit side by side. */
export function InfoRow({
  label,
  value,
}: {
  label: string;
  value: string | number | null | undefined;
}) {
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="md" rowGap="none" accessible>
      <Text color="textSecond">{label}</Text>
      <Text variant="bodyMedium" maxWidth="100%" selectable>
        {value ?? '–'}
      </Text>
    </Row>
  );
}
