export {findCaller, startSession} from './accounts/sessions';
export {runCommand} from './commands/runCommand';
export {insertRows, type TableRow} from './database/bulkWrites';
export {createPool, openDatabase, wrapPool, type Database} from './database/connection';
export {addCompression} from './http/compression';
export {rebuildReadModel} from './readModel/readModel';
export {startServer, type RunningServer} from './server';
export {loadEnvFile, type Settings} from './settings';
export {createStaffAccount} from './users/staffAccount';
