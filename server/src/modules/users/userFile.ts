import {mapInBatches} from '../../csv/batches.ts';
import {createCsvRowsError, quoteCell, type CsvRowError} from '../../csv/csvErrors.ts';
import {readCsvRows, type CsvRow} from '../../csv/readCsv.ts';
import type {Role} from '../../db/schema/accounts.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {emailSchema, nameSchema} from '../../http/schemas.ts';
import {MAX_NAME_LENGTH} from '../../limits.ts';
import type {NewUser} from './schemas.ts';
import {findHeader, MAX_HEADER_ROW_COUNT, type UserField, type UserFileHeader} from './userFileHeader.ts';

const MAX_USER_COUNT = 20_000;

const ROLES_BY_LABEL = new Map<string, Role>([
  ['', 'member'],
  ['member', 'member'],
  ['manager', 'manager'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
]);

function parseRow({rowNumber, cells}: CsvRow, header: UserFileHeader): NewUser | CsvRowError {
  const getCell = (field: UserField): string => cells[header.columnIndexes[field]] ?? '';
  const fullName = getCell('name') || `${getCell('firstName')} ${getCell('lastName')}`;
  const name = nameSchema.safeParse(fullName.normalize('NFC').replace(/\s+/g, ' ')).data;
  const email = emailSchema.safeParse(getCell('email')).data;
  const role = ROLES_BY_LABEL.get(getCell('role').toLowerCase());

  if (cells.slice(header.cells.length).some(Boolean)) {
    return {rowNumber, message: 'There are more values than headings. Put a name with a comma in quotation marks.'};
  }
  if (!email) {
    const cell = getCell('email');
    return {
      rowNumber,
      message: cell ? `${quoteCell(cell)} is not an e-mail address.` : 'The e-mail address is missing.',
    };
  }
  if (!name) {
    const message = fullName.trim() ? `The name has over ${MAX_NAME_LENGTH} characters.` : 'The name is missing.';
    return {rowNumber, message};
  }
  if (!role) {
    return {rowNumber, message: `${quoteCell(getCell('role'))} is not a role. Use Member, Manager or Administrator.`};
  }
  return {name, email, role};
}

async function parseRows(rows: CsvRow[], header: UserFileHeader): Promise<NewUser[]> {
  const parsedRows = await mapInBatches(rows, row => ({rowNumber: row.rowNumber, result: parseRow(row, header)}));
  const entriesByEmail = new Map<string, {rowNumber: number; user: NewUser}>();
  const rowErrors: CsvRowError[] = [];
  for (const {rowNumber, result} of parsedRows) {
    if ('message' in result) {
      rowErrors.push(result);
      continue;
    }
    const earlierEntry = entriesByEmail.get(result.email);
    if (!earlierEntry) {
      entriesByEmail.set(result.email, {rowNumber, user: result});
    } else if (earlierEntry.user.name !== result.name || earlierEntry.user.role !== result.role) {
      const message = `${result.email} is also in row ${earlierEntry.rowNumber}, with another name or role.`;
      rowErrors.push({rowNumber, message});
    }
  }
  if (rowErrors.length > 0) {
    throw createCsvRowsError(rowErrors);
  }
  return Array.from(entriesByEmail.values(), entry => entry.user);
}

/** Reads the distinct users of a CSV file. `rowCount` also counts the rows that repeat an earlier one. */
export async function parseUserFile(content: Buffer): Promise<{fileUsers: NewUser[]; rowCount: number}> {
  const rows = await readCsvRows(content, MAX_HEADER_ROW_COUNT + MAX_USER_COUNT + 1);
  const header = findHeader(rows);
  const userRows = rows.filter(row => row.rowNumber > header.rowNumber);
  if (userRows.length === 0) {
    throw createFieldError('file', 'The file has headings but nobody under them.');
  }
  if (userRows.length > MAX_USER_COUNT) {
    throw createFieldError('file', `A file can list at most ${MAX_USER_COUNT.toLocaleString('en')} people. Split it.`);
  }
  return {fileUsers: await parseRows(userRows, header), rowCount: userRows.length};
}
