import type {CreateCompanyInput, Role} from '@keelmark/core';

export const COMPANIES = {
  skarven: {name: 'Skarven Rederi AS', kind: 'owner'},
  kalymera: {name: 'Kalymera Navigation S.A.', kind: 'owner'},
  tesselRoe: {name: 'Tessel & Roe Ship Management', kind: 'manager'},
} satisfies Record<string, CreateCompanyInput>;
export type CompanyKey = keyof typeof COMPANIES;

interface DemoUser {
  email: string;
  role: Role;
  company?: CompanyKey;
  flagCode?: string;
}

/** The users whom the staff user invites. */
export const INVITED_USERS: DemoUser[] = [
  {email: 'owner@keelmark.test', role: 'owner', company: 'skarven'},
  {email: 'manager@keelmark.test', role: 'manager', company: 'tesselRoe'},
  {email: 'flag@keelmark.test', role: 'flag', flagCode: 'MT'},
  {email: 'psc@keelmark.test', role: 'psc'},
];
