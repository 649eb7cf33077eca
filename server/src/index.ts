export {runCommand} from './commands/runCommand';
export {startServer, type RunningServer} from './server';
export {loadEnvFile, type Settings} from './settings';
export {createStaffAccount} from './users/staffAccount';
