import {useTranslation} from 'react-i18next';

import {Avatar} from '@components/Avatar/Avatar';
import {Box} from '@components/Box/Box';
import {Button} from '@components/Button/Button';
import {Card} from '@components/Card/Card';
import {Dialog} from '@components/Dialog/Dialog';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {Row} from '@components/Row/Row';
import {Screen} from '@components/Screen/Screen';
import {ScrollContent} from '@components/ScrollContent/ScrollContent';
import {SectionLabel} from '@components/SectionLabel/SectionLabel';
import {Text} from '@components/Text/Text';
import {describeOrganisation, describeRole} from '@i18n/describeProfile';
import {MAX_BAR_FONT_SCALE} from '@theme/theme';
import {getDeviceLocale, joinFacts} from '@utils/formatting';

import {ReminderSettings} from './ReminderSettings';
import {useSettingsScreen} from './useSettingsScreen';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {profile, appInfo, today, offlineStorage, clearDialog, signOutDialog, ...screen} =
    useSettingsScreen();
  const {fileCount, sizeBytes} = offlineStorage;
  const organisation = describeOrganisation(profile);

  const accountSummary = (
    <Row gap="none" paddingBottom="xs">
      <Avatar name={organisation ?? describeRole(profile)} size={56} />
      <Box flex={1}>
        <Text
          variant="strong"
          color="card"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {profile.email}
        </Text>
        <Text color="card" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {joinFacts(describeRole(profile), organisation)}
        </Text>
      </Box>
    </Row>
  );

  return (
    <Screen isRoot tone="blue" title={t('settings.title')} toolbar={accountSummary}>
      <ScrollContent>
        <ReminderSettings />
        <SectionLabel>{t('settings.device')}</SectionLabel>
        <Card>
          <RowGroup>
            <ListRow
              icon="delete-sweep"
              title={t('settings.clearOffline')}
              subtitle={
                fileCount > 0
                  ? t('files.saveShip.summary', {count: fileCount, sizeBytes})
                  : t('settings.noOfflineDocuments')
              }
              onPress={clearDialog.open}
            />
            <ListRow
              icon="calendar-today"
              title={t('settings.dateFormat')}
              subtitle={t('settings.dateFormatValue', {today, locale: getDeviceLocale()})}
            />
          </RowGroup>
        </Card>
        <SectionLabel>{t('settings.account')}</SectionLabel>
        <Card>
          <ListRow
            icon="lock"
            title={t('settings.changePassword')}
            onPress={screen.openChangePassword}
          />
        </Card>
        <Button
          variant="danger"
          icon="logout"
          label={t('auth.signOut')}
          onPress={signOutDialog.open}
        />
        <Text variant="small" textAlign="center">
          {t('settings.version', {...appInfo})}
        </Text>
      </ScrollContent>

      {clearDialog.isOpen && (
        <Dialog
          icon="delete-sweep"
          title={t('settings.clearOfflineTitle')}
          message={t('settings.clearOfflineMessage')}
          confirm={{variant: 'danger', label: t('common.clear'), onPress: screen.clearing.run}}
          onCancel={clearDialog.close}
        />
      )}
      {signOutDialog.isOpen && (
        <Dialog
          icon="logout"
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirm={{variant: 'danger', label: t('auth.signOut'), onPress: screen.signOut}}
          onCancel={signOutDialog.close}
        >
          {screen.isOffline && (
            <Notice tone="amber" icon="cloud-off" message={t('settings.signOutOffline')} />
          )}
        </Dialog>
      )}
    </Screen>
  );
}
