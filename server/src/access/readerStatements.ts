import type {RawBuilder} from 'kysely';

import type {Database} from '../database/connection';
import {
  defineStatement,
  type Placeholders,
  type Statement,
  type ValueTypes,
} from '../database/statements';
import type {Reader, ReaderScope} from './access';

type ReaderValues = Omit<Reader, 'role'>;

/** Small, so that PostgreSQL runs a burst on several cores while the server sends the first results. */
const MAX_BATCH_SIZE = 4;

/** Defines a statement that is compiled, and planned by PostgreSQL, once for each role. */
export function defineReaderStatement<Values extends object, Row>(
  valueTypes: ValueTypes<Values>,
  buildQuery: (reader: ReaderScope, placeholders: Placeholders<Values>) => RawBuilder<Row>,
) {
  const statements = new Map<Reader['role'], Statement<Values & ReaderValues, Row>>();

  function defineForRole(role: Reader['role']) {
    const statement = defineStatement<Values & ReaderValues, Row>({
      valueTypes: {userId: 'uuid', companyId: 'uuid', flagCode: 'text', ...valueTypes},
      maxBatchSize: MAX_BATCH_SIZE,
      buildQuery(placeholders) {
        const {userId, companyId, flagCode} = placeholders as Placeholders<ReaderValues>;
        return buildQuery({role, userId, companyId, flagCode}, placeholders);
      },
    });
    statements.set(role, statement);
    return statement;
  }

  return (database: Database, {role, userId, companyId, flagCode}: Reader, values: Values) => {
    const runStatement = statements.get(role) ?? defineForRole(role);
    return runStatement(database, {userId, companyId, flagCode, ...values});
  };
}
