const STAFF = ['staff'];
const COMPANIES = ['owner', 'manager'];
const COMPANIES_AND_STAFF = [...COMPANIES, 'staff'];
const ROLES = [...COMPANIES, 'flag', 'psc', 'staff'];
const SIGNED_IN = [...ROLES, 'roleless'];
export const EVERYONE = [...SIGNED_IN, 'anonymous'];

/**
 * Who may call each route and, for a path with `:id`, the kind of record that it names. A GET entry
 * also covers HEAD. A new route needs one line here.
 */
const ROUTE_RULES = {
  'GET /health': [EVERYONE],
  'GET /openapi.json': [EVERYONE],
  'POST /auth/sign-in': [EVERYONE],
  'POST /auth/code': [EVERYONE],
  'POST /auth/request-code': [EVERYONE],
  'POST /auth/refresh': [EVERYONE],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET,PATCH /me': [SIGNED_IN],
  'POST /me/password': [SIGNED_IN],

  'GET /ships': [ROLES],
  'GET /ships/lookup': [['flag', 'psc', 'staff']],
  'GET /fleet/due': [ROLES],
  'GET /fleet/due.xlsx': [ROLES],
  'GET /fleet/due.csv': [ROLES],
  'GET /fleet/due.ics': [ROLES],
  'GET /documents/verify': [ROLES],
  'GET /ships/:id/status.pdf': [ROLES, 'ship'],
  'GET /fleet/recommendations': [ROLES],
  'GET /ships/:id': [ROLES, 'ship'],
  'GET /ships/:id/status': [ROLES, 'ship'],
  'GET /ships/:id/class': [ROLES, 'ship'],
  'GET /ships/:id/certificates': [ROLES, 'ship'],
  'GET /ships/:id/periodical-surveys': [ROLES, 'ship'],
  'GET /ships/:id/continuous-items': [ROLES, 'ship'],
  'GET /ships/:id/recommendations': [ROLES, 'ship'],
  'GET /ships/:id/surveys': [ROLES, 'ship'],
  'GET /ships/:id/checklists': [ROLES, 'ship'],
  'GET /ships/:id/documents': [ROLES, 'ship'],
  'GET /documents/:id': [ROLES, 'document'],
  'GET /documents/:id/file': [ROLES, 'document'],

  'GET /ships/:id/attachments': [COMPANIES_AND_STAFF, 'ship'],
  'POST /ships/:id/attachments': [COMPANIES, 'ship'],
  'GET,PATCH,DELETE /attachments/:id': [COMPANIES_AND_STAFF, 'attachment'],
  'GET /attachments/:id/file': [COMPANIES_AND_STAFF, 'attachment'],
  'GET /attachments/:id/thumbnail': [COMPANIES_AND_STAFF, 'attachment'],

  'GET,POST /companies': [STAFF],
  'GET,PATCH,DELETE /companies/:id': [STAFF, 'company'],
  'GET,POST /users': [STAFF],
  'GET,PATCH,DELETE /users/:id': [STAFF, 'user'],
  'POST /users/:id/invitation': [STAFF, 'user'],
  'GET,POST /grants': [STAFF],
  'GET,PATCH,DELETE /grants/:id': [STAFF, 'grant'],
  'POST /ships': [STAFF],
  'PATCH,DELETE /ships/:id': [STAFF, 'ship'],
  'GET /ships/:id/readers': [STAFF, 'ship'],
  'PATCH /ships/:id/class': [STAFF, 'ship'],
  'POST /ships/:id/certificates': [STAFF, 'ship'],
  'POST /ships/:id/periodical-surveys': [STAFF, 'ship'],
  'POST /ships/:id/recommendations': [STAFF, 'ship'],
  'POST /ships/:id/surveys': [STAFF, 'ship'],
  'POST /ships/:id/documents': [STAFF, 'ship'],
  'PATCH,DELETE /documents/:id': [STAFF, 'document'],
  'GET,PATCH,DELETE /certificates/:id': [STAFF, 'certificate'],
  'GET,PATCH,DELETE /periodical-surveys/:id': [STAFF, 'survey'],
  'POST /periodical-surveys/:id/items': [STAFF, 'survey'],
  'GET,PATCH,DELETE /continuous-items/:id': [STAFF, 'item'],
  'GET,PATCH,DELETE /recommendations/:id': [STAFF, 'recommendation'],
  'GET /surveys/drafts': [STAFF],
  'GET,PATCH,DELETE /surveys/:id': [STAFF, 'visit'],
  'POST /surveys/:id/operations': [STAFF, 'visit'],
  'POST /surveys/:id/checklists': [STAFF, 'visit'],
  'GET /surveys/:id/preview': [STAFF, 'visit'],
  'POST /surveys/:id/publish': [STAFF, 'visit'],
  'POST /surveys/:id/unpublish': [STAFF, 'visit'],
  'GET,PATCH,DELETE /operations/:id': [STAFF, 'operation'],
  'GET /checklists': [STAFF],
  'GET,PATCH,DELETE /checklists/:id': [STAFF, 'checklist'],
  'POST /imports': [STAFF],
  'POST /imports/columns': [STAFF],
  'GET /imports/progress': [STAFF],
  'GET /imports/template.csv': [STAFF],
  'GET /lookups': [STAFF],
  'GET /audit': [STAFF],
};

/** `ROUTE_RULES` with one entry per method. */
export const KNOWN_ROUTES = Object.entries(ROUTE_RULES).flatMap(([key, [callers, recordKind]]) => {
  const [methods, url] = key.split(' ');
  return methods
    .replace('GET', 'GET,HEAD')
    .split(',')
    .map(method => ({method, url, callers, recordKind}));
});
