import {COMPANY_ROLES} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Card} from '@components/Card/Card';
import {Dialog} from '@components/Dialog/Dialog';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {OfflineNotice} from '@components/OfflineNotice/OfflineNotice';
import {SectionLabel} from '@components/SectionLabel/SectionLabel';
import {SwitchRow} from '@components/SwitchRow/SwitchRow';
import {useHasRole} from '@domain/session/useCases/useProfile';

import {ReminderDaysDialog} from './ReminderDaysDialog';
import {useReminderSettings} from './useReminderSettings';

const MAIL_PREFERENCES = [
  {name: 'publishMailOn', icon: 'email-check'},
  {name: 'weeklyMailOn', icon: 'email-newsletter'},
] as const;

/** How the user is told about due dates and surveys: by notification and by e-mail. */
export function ReminderSettings() {
  const {t} = useTranslation();
  const isCompanyUser = useHasRole(COMPANY_ROLES);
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
        {isOffline && <OfflineNotice />}
      </Card>

      {isCompanyUser && (
        <>
          <SectionLabel>{t('settings.mail.title')}</SectionLabel>
          <Card>
            <RowGroup>
              {MAIL_PREFERENCES.map(({name, icon}) => (
                <SwitchRow
                  key={name}
                  icon={icon}
                  title={t(`settings.mail.${name}.title`)}
                  subtitle={t(`settings.mail.${name}.hint`)}
                  value={preferences[name]}
                  isDisabled={isOffline}
                  onChange={value => changePreferences({[name]: value})}
                />
              ))}
            </RowGroup>
          </Card>
        </>
      )}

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
