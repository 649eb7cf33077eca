import {useAnnouncement} from '@hooks/useAnnouncement';
import {getTint, type Tone} from '@theme/theme';

import {Icon, type IconName} from '../Icon/Icon';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  blue: 'information',
  green: 'check-circle',
  amber: 'alert',
  red: 'alert-octagon',
  grey: 'information',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  /** Spans the screen under its header, with square corners. */
  isStrip?: boolean;
}

export function Notice({tone, message, icon = DEFAULT_ICONS[tone], action, isStrip}: NoticeProps) {
  useAnnouncement(tone === 'red' ? message : undefined);
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      backgroundColor={getTint(tone)}
      borderRadius={isStrip ? undefined : 'control'}
      paddingHorizontal={isStrip ? 'lg' : 'sm'}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text
        variant={isStrip ? 'smallMedium' : 'bodyMedium'}
        color={tone}
        flex={1}
        paddingVertical={isStrip ? 'xs' : 'sm'}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} alignItems="flex-end" justifyContent="center">
          <Text variant="bodyBold" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}
