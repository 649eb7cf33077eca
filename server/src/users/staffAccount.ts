import {issueCode} from '../accounts/oneTimeCodes';
import type {Database} from '../database/connection';
import {matchesFilters} from '../database/expressions';
import {findRecords} from '../records/recordQueries';
import {writeRecords} from '../records/writeRecords';

/**
 * Creates a staff user and returns their one-time code. For an existing active staff user it only
 * issues a new code, which recovers access when mail is unavailable.
 */
export function createStaffAccount(database: Database, email: string): Promise<string> {
  return writeRecords({database}, {actorId: null, shipIds: []}, async writer => {
    const [existing] = await findRecords(writer.transaction, 'user', matchesFilters({email}));
    const user = existing ?? (await writer.insertRecord('user', {email, role: 'staff'}));
    if (user.role !== 'staff' || !user.active) {
      throw new Error(`${email} already belongs to a user who is not active staff`);
    }
    return issueCode(writer.transaction, user.id, 'invitation');
  });
}
