// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {formatDate, formatFileSize, formatNumber, formatTimestamp} from '@utils/formatting';

import {admin} from './en/admin';
import {attachments} from './en/attachments';
import {auth} from './en/auth';
import {common} from './en/common';
import {enums} from './en/enums';
import {fields} from './en/fields';
import {files} from './en/files';
import {fleet} from './en/fleet';
import {imports} from './en/imports';
import {planning} from './en/planning';
import {settings} from './en/settings';
import {ship} from './en/ship';

const translation = {
  admin,
  attachments,
  auth,
  common,
  enums,
  fields,
  files,
  fleet,
  imports,
  planning,
  settings,
  ship,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
    interpolationFormatTypeMap: {day: string; timestamp: string | number; size: number};
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // React renders every string as text, so escaping here would show entities to the user.
  interpolation: {escapeValue: false},
});

// These follow the device's locale, whatever the language of the strings.
i18n.services.formatter?.add('day', formatDate);
i18n.services.formatter?.add('timestamp', formatTimestamp);
i18n.services.formatter?.add('size', formatFileSize);
i18n.services.formatter?.add('number', formatNumber);
