import {getFlagName} from '@keelmark/core';

import {COMPANIES, INVITED_USERS} from '../demo/data/accounts';
import {LOOKUP_IMO_NUMBER} from '../demo/data/skarvenShips';
import {STAFF_EMAIL, TEST_PASSWORD} from '../support/backend';
import type {CaughtMail} from '../support/mailCatcher';

const EMAIL_COLUMN_WIDTH = 24;

function formatLogin(email: string, description: string): string {
  return `  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${description}`;
}

function describeUser({company, flagCode}: (typeof INVITED_USERS)[number]): string {
  if (company) {
    return COMPANIES[company].name;
  }
  return flagCode ? `Flag administration of ${getFlagName(flagCode)}` : 'Port state control';
}

export function printInstructions(url: string): void {
  console.log(`
Keelmark is running at ${url}

Test logins, all with the password ${TEST_PASSWORD}
${INVITED_USERS.map(user => formatLogin(user.email, describeUser(user))).join('\n')}
${formatLogin(STAFF_EMAIL, 'Society staff')}

An IMO number to look up: ${LOOKUP_IMO_NUMBER}
Mail that the server sends is printed here. Press Ctrl-C to stop.`);
}

export function printMail({to, subject, text}: CaughtMail): void {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---`);
}
