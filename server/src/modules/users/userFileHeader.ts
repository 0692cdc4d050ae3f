import {createCsvRowsError} from '../../csv/csvErrors.ts';
import type {CsvRow} from '../../csv/readCsv.ts';
import {createFieldError} from '../../http/ApiError.ts';

export const MAX_HEADER_ROW_COUNT = 50;

/** The normalised headings of each field, most specific first. */
const HEADINGS = {
  name: ['fullname', 'displayname', 'employeename', 'name'],
  firstName: ['firstname', 'givenname', 'forename'],
  lastName: ['lastname', 'familyname', 'surname'],
  email: ['workemail', 'primaryemail', 'email', 'emailaddress', 'mail'],
  role: ['porticorole', 'role', 'userrole'],
};

export type UserField = keyof typeof HEADINGS;

export interface UserFileHeader extends CsvRow {
  /** -1 for a field without a column. */
  columnIndexes: Record<UserField, number>;
}

/** `E-mail Address [Required]` becomes `emailaddress`. */
function normalizeHeading(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/[[(].*/s, '')
    .replace(/[^a-z0-9@]/g, '');
}

function findColumnIndex({rowNumber, cells}: CsvRow, field: UserField): number {
  const headings = cells.map(normalizeHeading);
  const heading = HEADINGS[field].find(candidate => headings.includes(candidate));
  if (!heading) {
    return -1;
  }
  const columnIndex = headings.indexOf(heading);
  if (columnIndex !== headings.lastIndexOf(heading)) {
    throw createCsvRowsError([{rowNumber, message: `Two columns are headed "${heading}". Keep one of them.`}]);
  }
  return columnIndex;
}

/** Finds the row of column headings, which may follow title rows or a `sep=` line. */
export function findHeader(rows: CsvRow[]): UserFileHeader {
  const candidateRows = rows.slice(0, MAX_HEADER_ROW_COUNT).filter(row => findColumnIndex(row, 'email') !== -1);
  for (const row of candidateRows) {
    const columnIndexes = {
      name: findColumnIndex(row, 'name'),
      firstName: findColumnIndex(row, 'firstName'),
      lastName: findColumnIndex(row, 'lastName'),
      email: findColumnIndex(row, 'email'),
      role: findColumnIndex(row, 'role'),
    };
    if (columnIndexes.name !== -1 || columnIndexes.firstName !== -1) {
      return {...row, columnIndexes};
    }
  }
  if (candidateRows[0]) {
    throw createCsvRowsError([{rowNumber: candidateRows[0].rowNumber, message: 'No column is headed "Name".'}]);
  }
  throw createFieldError(
    'file',
    'No column is headed "Email". Start the file with a row of headings: Name, Email and, if you like, Role.',
  );
}
