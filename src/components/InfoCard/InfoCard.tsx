import type {ReactNode} from 'react';

import {Card} from '../Card/Card';
import {Icon, type IconName} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

interface InfoCardProps {
  icon: IconName;
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function InfoCard({icon, title, accessory, children}: InfoCardProps) {
  return (
    <Card padding="lg">
      <Row>
        <Icon name={icon} color="blue" />
        <Text variant="strong" role="heading" flex={1}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Card>
  );
}
