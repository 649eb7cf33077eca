import type {ReactNode} from 'react';

import {Box} from '../Box/Box';
import {Card} from '../Card/Card';
import {Divider} from '../Divider/Divider';
import {Icon} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface RecordCardProps {
  badge: ReactNode;
  reference: string;
  title: string;
  description?: string;
  /** The date that matters most, shown in blue. */
  keyDate?: string | null;
  /** Shown beside `keyDate`, such as the days left. */
  keyDateNote?: string | null;
  /** `Fact` elements. */
  footer?: ReactNode;
  onPress?: () => void;
}

export function RecordCard({
  badge,
  reference,
  title,
  description,
  keyDate,
  keyDateNote,
  footer,
  onPress,
}: RecordCardProps) {
  const chevron = onPress && <Icon name="chevron-right" color="textFaint" />;
  return (
    <Card onPress={onPress} testID="record-card">
      <Row>
        {badge}
        <Text variant="smallMedium" flex={1} textAlign="right" numberOfLines={2}>
          {reference}
        </Text>
      </Row>
      <Row>
        <Box flex={1} gap="xxs">
          <Text variant="strong" numberOfLines={onPress ? 3 : undefined}>
            {title}
          </Text>
          {description !== undefined && <Text numberOfLines={4}>{description}</Text>}
          {Boolean(keyDate) && (
            <Row flexWrap="wrap" rowGap="none">
              <Text variant="bodyBold" color="blue">
                {keyDate}
              </Text>
              {Boolean(keyDateNote) && <Text variant="smallMedium">{keyDateNote}</Text>}
            </Row>
          )}
        </Box>
        {!footer && chevron}
      </Row>
      {Boolean(footer) && (
        <>
          <Divider />
          <Row>
            <Row flex={1} flexWrap="wrap" columnGap="md" rowGap="xxs">
              {footer}
            </Row>
            {chevron}
          </Row>
        </>
      )}
    </Card>
  );
}
