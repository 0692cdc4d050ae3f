import type {CoreServices} from './coreServices';
import {createUploads, type Uploads} from './documents/uploads';

/** Each of these is a `SessionService`. */
export interface FeatureServices {
  uploads: Uploads;
}

export function createFeatureServices(coreServices: CoreServices): FeatureServices {
  return {
    uploads: createUploads(coreServices),
  };
}
