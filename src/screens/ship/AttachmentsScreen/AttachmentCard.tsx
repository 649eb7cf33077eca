import type {Attachment} from '@keelmark/core';
import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Card} from '@components/Card/Card';
import {Divider} from '@components/Divider/Divider';
import {Fact} from '@components/Fact/Fact';
import {IconButton} from '@components/IconButton/IconButton';
import {IconTile} from '@components/IconTile/IconTile';
import {Row} from '@components/Row/Row';
import {Text} from '@components/Text/Text';
import {Touchable} from '@components/Touchable/Touchable';
import {useThumbnail} from '@domain/attachments/useCases/useThumbnail';
import {useIsOffline} from '@store/connectivityStore';
import {formatDayOf, formatFileSize, joinFacts} from '@utils/formatting';

import {SavedMark} from '../shared/SavedMark';

const THUMBNAIL_STYLE = {width: 56, height: 56, borderRadius: 12};

interface AttachmentCardProps {
  attachment: Attachment;
  showsCompany: boolean;
  onOpen: (attachment: Attachment) => void;
  onRename: (attachment: Attachment) => void;
  onDelete: (attachment: Attachment) => void;
}

export function AttachmentCard({
  attachment,
  showsCompany,
  onOpen,
  onRename,
  onDelete,
}: AttachmentCardProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const thumbnailUri = useThumbnail(attachment);
  const {id, title, note, mime, category, sizeBytes, createdAt, companyName} = attachment;

  return (
    <Card paddingBottom="xxs" gap="xxs">
      <Touchable flexDirection="row" gap="sm" paddingBottom="xs" onPress={() => onOpen(attachment)}>
        {thumbnailUri ? (
          // The library's disk cache is shared between accounts, so it stays off.
          <Image
            source={{uri: thumbnailUri}}
            recyclingKey={id}
            cachePolicy="none"
            accessibilityLabel={t('attachments.thumbnail')}
            style={THUMBNAIL_STYLE}
          />
        ) : (
          <IconTile
            icon={mime === 'application/pdf' ? 'file-pdf-box' : 'image'}
            size={THUMBNAIL_STYLE.width}
          />
        )}
        <Box flex={1}>
          <Text variant="strong">{title}</Text>
          <Text variant="small">
            {joinFacts(
              formatDayOf(createdAt),
              formatFileSize(sizeBytes),
              showsCompany && companyName,
            )}
          </Text>
          {note !== null && <Text color="textSecond">{note}</Text>}
        </Box>
      </Touchable>
      <Divider />
      <Row gap="none">
        <Row flex={1} flexWrap="wrap" columnGap="md" rowGap="none">
          <Fact icon="tag" text={t(`enums.option.${category}`)} />
          <SavedMark documentId={id} />
        </Row>
        <IconButton
          icon="pencil"
          label={t('attachments.rename', {title})}
          isDisabled={isOffline}
          onPress={() => onRename(attachment)}
        />
        <IconButton
          icon="delete"
          color="red"
          label={t('attachments.delete', {title})}
          isDisabled={isOffline}
          onPress={() => onDelete(attachment)}
        />
      </Row>
    </Card>
  );
}
