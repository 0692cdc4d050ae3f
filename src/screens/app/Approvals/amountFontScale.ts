import {getMaxFontScale} from '../../../utils/fontScale';
import {formatAmount} from '../../../utils/money';

/** The characters of an amount that fit a title's line on a small phone, at the default text size. */
const TITLE_LINE_LENGTH = 26;

/** The largest font scale at which a title shows the amount on one line. A split amount is easily misread. */
export function getMaxAmountFontScale(order: {amount: string; currency: string}): number {
  return getMaxFontScale(formatAmount(order).length, TITLE_LINE_LENGTH);
}
