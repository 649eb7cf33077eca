/** The path under which each entity's records are addressed as `<path>/:id`. */
export const COLLECTION_PATHS = {
  company: '/companies',
  user: '/users',
  grant: '/grants',
  ship: '/ships',
  certificate: '/certificates',
  periodical_survey: '/periodical-surveys',
  continuous_item: '/continuous-items',
  recommendation: '/recommendations',
  visit: '/surveys',
  operation: '/operations',
  checklist: '/checklists',
  document: '/documents',
  attachment: '/attachments',
} as const;
