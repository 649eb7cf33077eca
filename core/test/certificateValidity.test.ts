import {expect, test} from 'vitest';

import {getCertificateValidity} from '../src';
import {buildCertificate} from './fixtures';

const TODAY = '2027-10-01';
const CLOSED_WINDOW = {windowStart: '2027-03-15', windowEnd: '2027-09-15'};

test.each([
  [{}, 'valid'],
  [{expiryDate: null}, 'valid'],
  [{expiryDate: TODAY}, 'valid'],
  [{expiryDate: '2027-09-30'}, 'out_of_date'],
  [{status: 'expired'}, 'out_of_date'],
  [{status: 'suspended', expiryDate: '2027-09-30'}, 'suspended'],
  [{status: 'withdrawn'}, 'withdrawn'],
  [{status: 'withdrawn', replacedById: 'renewal'}, 'replaced'],
  [CLOSED_WINDOW, 'unendorsed'],
  [{...CLOSED_WINDOW, lastEndorsedDate: '2027-06-01'}, 'valid'],
  [{...CLOSED_WINDOW, windowEnd: TODAY}, 'valid'],
])('a certificate with %j is %s', (fields, expected) => {
  expect(getCertificateValidity(buildCertificate(fields), TODAY)).toBe(expected);
});
