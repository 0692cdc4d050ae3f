import {runCommandLine} from './commandLine.ts';
import {reportFatalError} from './fatalError.ts';

runCommandLine(process.argv.slice(2), process.env).then(console.log, reportFatalError);
