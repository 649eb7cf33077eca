import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Tone} from '@theme/theme';

import {Card} from '../Card/Card';
import type {IconName} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

const MIN_TILE_WIDTH = 150;

interface TileProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  onPress: () => void;
}

/** A shortcut to a section. Tiles share a row as far as the text size allows. */
export function Tile({icon, tone, title, caption, onPress}: TileProps) {
  const {fontScale} = useWindowDimensions();
  return (
    <Card
      flexGrow={1}
      flexShrink={1}
      flexBasis={MIN_TILE_WIDTH * fontScale}
      minWidth="30%"
      padding="sm"
      gap="xs"
      onPress={onPress}
    >
      <Row>
        <IconTile icon={icon} tone={tone} size={32} radius="pill" />
        <Text variant="small" flex={1} textAlign="right">
          {caption}
        </Text>
      </Row>
      <Text variant="bodyMedium" fontSize={13}>
        {title}
      </Text>
    </Card>
  );
}

export function TileGrid({children}: {children: ReactNode}) {
  return (
    <Row flexWrap="wrap" alignItems="stretch" gap="sm">
      {children}
    </Row>
  );
}
