import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {Dialog} from '@components/Dialog/Dialog';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {SectionLabel} from '@components/SectionLabel/SectionLabel';
import {SwitchRow} from '@components/SwitchRow/SwitchRow';

import {ReminderDaysDialog} from './ReminderDaysDialog';
import {useReminderSettings} from './useReminderSettings';

export function ReminderSettings() {
  const {t} = useTranslation();
  const {
    preferences,
    changePreferences,
    isOffline,
    coverageEnd,
    daysDialog,
    permissionDialog,
    ...settings
  } = useReminderSettings();

  return (
    <>
      <SectionLabel>{t('settings.reminders.title')}</SectionLabel>
      <Card>
        <RowGroup>
          <SwitchRow
            icon="bell"
            title={t('settings.reminders.toggle')}
            subtitle={t('settings.reminders.toggleHint')}
            value={preferences.remindersOn}
            isDisabled={isOffline}
            onChange={remindersOn => changePreferences({remindersOn})}
          />
          <ListRow
            icon="calendar-clock"
            title={t('settings.reminders.days')}
            subtitle={t('settings.reminders.daysValue', {count: preferences.reminderDays})}
            onPress={isOffline ? undefined : daysDialog.open}
          />
        </RowGroup>
        {settings.isBlocked && <Notice tone="amber" message={t('settings.reminders.blocked')} />}
        {coverageEnd !== undefined && (
          <Notice tone="amber" message={t('settings.reminders.partial', {date: coverageEnd})} />
        )}
        {isOffline && (
          <Notice tone="amber" icon="cloud-off" message={t('common.needsConnection')} />
        )}
      </Card>

      {daysDialog.isOpen && <ReminderDaysDialog onClose={daysDialog.close} />}
      {permissionDialog.isOpen && (
        <Dialog
          icon="bell-off"
          title={t('settings.reminders.deniedTitle')}
          message={t('settings.reminders.deniedMessage')}
          confirm={{
            label: t('settings.reminders.openSettings'),
            onPress: settings.systemSettings.run,
          }}
          onCancel={permissionDialog.close}
        />
      )}
    </>
  );
}
