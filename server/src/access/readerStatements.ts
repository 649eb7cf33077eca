import type {RawBuilder} from 'kysely';

import type {Database} from '../database/connection';
import {hideFromPlanner} from '../database/expressions';
import {defineStatement, type Placeholders} from '../database/statements';
import type {Reader, ReaderScope} from './access';

type ReaderValues = Omit<Reader, 'role'>;

/** Defines a statement that is compiled, and planned by PostgreSQL, once for each role. */
export function defineReaderStatement<Values extends object, Row>(
  buildQuery: (reader: ReaderScope, placeholders: Placeholders<Values>) => RawBuilder<Row>,
) {
  const runStatement = defineStatement<Reader['role'], Values & ReaderValues, Row>(
    (role, placeholders) => {
      const {userId, companyId, flagCode} = placeholders as Placeholders<ReaderValues>;
      const reader = {
        role,
        userId: hideFromPlanner(userId, 'uuid'),
        companyId: hideFromPlanner(companyId, 'uuid'),
        flagCode: hideFromPlanner(flagCode, 'text'),
      };
      return buildQuery(reader, placeholders);
    },
  );
  return (database: Database, {role, userId, companyId, flagCode}: Reader, values: Values) =>
    runStatement(database, role, {userId, companyId, flagCode, ...values});
}
