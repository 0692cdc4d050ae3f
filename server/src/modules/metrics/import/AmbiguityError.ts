import {ApiError} from '../../../http/ApiError.ts';
import type {ImportQuestion} from './schemas.ts';

/** The file can be read in more than one way. A dry run returns `question`, and an import is refused. */
export class AmbiguityError extends ApiError {
  readonly question: ImportQuestion;

  constructor(question: ImportQuestion) {
    const {field, ambiguousCell, options} = question;
    const subject = ambiguousCell ? `"${ambiguousCell.text}" in row ${ambiguousCell.rowNumber}` : 'the column';
    const message = `is required because ${subject} is ambiguous; use one of: ${options.map(({value}) => value).join(', ')}`;
    super('validation_failed', `${field}: ${message}`, {fieldErrors: {[field]: message}});
    this.question = question;
  }
}
