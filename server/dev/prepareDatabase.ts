import {reportFatalError} from '../src/fatalError.ts';
import {createDatabaseIfMissing, loadDatabaseUrl} from './databases.ts';

try {
  await createDatabaseIfMissing(loadDatabaseUrl());
} catch (error) {
  reportFatalError(error);
}
