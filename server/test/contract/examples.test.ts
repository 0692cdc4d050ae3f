import {expect, test} from 'vitest';
import {getExampleInput} from './examples.ts';
import {createFixture} from './fixture.ts';
import {sendOperation, signedInOperations} from './operations.ts';

const takesAuthenticatorCode = operation => operation.fields.some(field => field.name === 'mfaCode');

test.each(signedInOperations.filter(operation => !takesAuthenticatorCode(operation)))(
  '$operationId accepts its example input',
  async operation => {
    const fixture = await createFixture();

    const response = await sendOperation(operation, getExampleInput(operation, fixture), fixture.admin.accessToken);

    expect(response.status, response.text).toBeLessThan(300);
  },
);

test('the example inputs set every id field that openapi.json declares', async () => {
  const fixture = await createFixture();

  const missingFields = signedInOperations.flatMap(operation =>
    operation.fields
      .filter(({location, name, isId}) => isId && getExampleInput(operation, fixture)[location]?.[name] === undefined)
      .map(({name}) => `${operation.operationId}.${name}`),
  );

  expect(missingFields).toEqual([]);
});
