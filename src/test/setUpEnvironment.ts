// Hermes implements neither constructor, so app code must not depend on Node's.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
