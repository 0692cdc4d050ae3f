import {isUniqueViolation} from '../../db/queries.ts';
import {ApiError} from '../../http/ApiError.ts';

/** Rethrows the error of a write that puts `name` into a folder, as `name_taken` where that is the cause. */
export function throwNameConflict(error: unknown, name: string, folderId: string): never {
  throw isUniqueViolation(error)
    ? new ApiError('name_taken', `name "${name}" is in use in folder ${folderId}`, {fieldErrors: {name: 'is taken'}})
    : error;
}
