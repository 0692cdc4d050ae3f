import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {getExampleInput} from './examples.ts';
import {createFixture} from './fixture.ts';
import {listKeyPaths, replaceValue} from './keyPaths.ts';
import {operations, sendOperation} from './operations.ts';

const SEED = 20_270_108;
const RANDOM_VALUE_COUNT = 4;

const WRONG_TYPES = [null, true, [], [null], {}, {toString: 1}, 'constructor'];
const MALFORMED_TEXTS = ['', ' ', 'a\0b', 'a\ud800b', `'"\\%_;--`, 'ﷺ'.repeat(255), 'x'.repeat(3000)];
const EXTREME_NUMBERS = [-1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, '9'.repeat(40), 'NaN'];
const EXTREME_DATES = [
  '0000-01-01',
  '2027-02-30',
  '8999-12-31',
  '1000-01-01T00:00:00+14:00',
  '8999-12-31T23:59:59-12:00',
];
const MALFORMED_VALUES = [...WRONG_TYPES, ...MALFORMED_TEXTS, ...EXTREME_NUMBERS, ...EXTREME_DATES, '+05:30'];

const MALFORMED_CURSORS = MALFORMED_VALUES.flatMap(value => [
  [value],
  [value, value],
  [value, randomUUID()],
  [false, value, randomUUID()],
]).map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Every declared field, and every value nested in the example's fields. */
function listFieldKeyPaths(operation, input) {
  const declaredKeyPaths = operation.fields.map(({location, name}) => [location, name]);
  return [...declaredKeyPaths, ...listKeyPaths(input).filter(keyPath => keyPath.length > 2)];
}

function listMalformedValues(keyPath, fieldIndex) {
  const randomValues = fc.sample(fc.oneof(fc.jsonValue({maxDepth: 2}), fc.string({unit: 'binary'})), {
    seed: SEED + fieldIndex,
    numRuns: RANDOM_VALUE_COUNT,
  });
  return [...MALFORMED_VALUES, ...randomValues, ...(keyPath.at(-1) === 'cursor' ? MALFORMED_CURSORS : [])];
}

test.each(operations.filter(operation => operation.fields.length > 0))(
  '$operationId answers no malformed input with a server error',
  async operation => {
    const fixture = await createFixture();
    const failures = [];

    for (const [fieldIndex, keyPath] of listFieldKeyPaths(operation, getExampleInput(operation, fixture)).entries()) {
      for (const value of listMalformedValues(keyPath, fieldIndex)) {
        // Each example has a new clientId, so that no request is answered as a repeat.
        const input = replaceValue(getExampleInput(operation, fixture), keyPath, value);
        const {status} = await sendOperation(operation, input, fixture.admin.accessToken);
        if (status >= 500) {
          failures.push(`${keyPath.join('.')} = ${JSON.stringify(value).slice(0, 80)}`);
        }
      }
    }

    expect(failures).toEqual([]);
  },
  180_000,
);
