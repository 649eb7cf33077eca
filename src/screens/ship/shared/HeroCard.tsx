import type {CalendarDate} from '@keelmark/core';
import type {ReactNode} from 'react';

import {Box} from '@components/Box/Box';
import {Card} from '@components/Card/Card';
import type {IconName} from '@components/Icon/Icon';
import {IconTile} from '@components/IconTile/IconTile';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';
import {describeDaysLeft} from '@i18n/describeDeadline';
import {useToday} from '@store/clockStore';

interface HeroCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  badges: ReactNode;
  /** Adds the days left until this date. */
  dueDate?: CalendarDate | null;
  children?: ReactNode;
}

export function HeroCard({icon, title, subtitle, badges, dueDate = null, children}: HeroCardProps) {
  const today = useToday();
  return (
    <Card padding="lg" borderRadius="hero" gap="md" testID="hero-card">
      <Row gap="md">
        <IconTile icon={icon} size={52} />
        <Box flex={1}>
          <Text variant="heading" role="heading" selectable>
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
        </Box>
      </Row>
      <Row flexWrap="wrap">
        {badges}
        {dueDate !== null && <Text variant="smallMedium">{describeDaysLeft(dueDate, today)}</Text>}
      </Row>
      {children}
    </Card>
  );
}
