import {createFieldError} from '../../http/ApiError.ts';
import type {Currency} from './schemas.ts';

// ISO 4217. Intl's digits are a display convention that differs from it, and changes between ICU releases.
const CODES_BY_MINOR_UNITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUP
    CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES
    KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK
    NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB
    TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const currencyNames = new Intl.DisplayNames('en-GB', {type: 'currency'});

export const CURRENCIES: Currency[] = Object.entries(CODES_BY_MINOR_UNITS)
  .flatMap(([minorUnits, codes]) =>
    codes.split(/\s+/).map(code => ({code, name: currencyNames.of(code) ?? code, minorUnits: Number(minorUnits)})),
  )
  .sort((first, second) => first.code.localeCompare(second.code, 'en'));

/** Pads the decimal string `amount` to the currency's minor units. More digits than those are refused, never rounded. */
export function normalizeAmount(amount: string, currencyCode: string): string {
  const currency = CURRENCIES.find(({code}) => code === currencyCode);
  if (!currency) {
    throw createFieldError('currency', `"${currencyCode}" is not a current ISO 4217 code`);
  }
  const {minorUnits} = currency;
  const [integerDigits = '', fractionDigits = ''] = amount.split('.');
  if (fractionDigits.length > minorUnits) {
    throw createFieldError('amount', `${amount} has more than the ${minorUnits} fraction digits of ${currencyCode}`);
  }
  return minorUnits === 0 ? integerDigits : `${integerDigits}.${fractionDigits.padEnd(minorUnits, '0')}`;
}
