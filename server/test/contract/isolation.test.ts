import {beforeAll, describe, expect, test} from 'vitest';
import {testServer} from '../testServer.ts';
import {getExampleInput} from './examples.ts';
import {createFixture} from './fixture.ts';
import {getValue, listKeyPaths, replaceValue} from './keyPaths.ts';
import {sendOperation, signedInOperations} from './operations.ts';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const {pool} = testServer.dependencies;
const foreignFixture = await createFixture();
const foreignIds = [...new Set(JSON.stringify(foreignFixture).match(UUID_PATTERN))];
// A create stores its clientId as the entity's id, so another organisation's id there must not reach that entity.
const foreignClientIds = {
  createChannel: foreignFixture.channel.id,
  createEvent: foreignFixture.event.id,
  createPurchaseOrder: foreignFixture.order.id,
  createTask: foreignFixture.task.id,
};

/** Returns, as text, every row in the database that holds an id of the foreign organisation. */
async function selectForeignRows() {
  const tables = await pool.query(`select quote_ident(tablename) as name from pg_tables where schemaname = 'public'`);
  const allRows = tables.rows.map(({name}) => `select record::text from ${name} as record`).join(' union all ');
  const records = (await pool.query(allRows)).rows.map(row => row.record);
  const foreignIdPattern = new RegExp(foreignIds.join('|'));
  return records.filter(record => foreignIdPattern.test(record)).sort();
}

/** The example with each of its ids replaced in turn, then with all of them replaced, then unchanged. */
function listInputs(operation, fixture) {
  const input = getExampleInput(operation, fixture);
  const foreignInput = getExampleInput(operation, foreignFixture);
  // The organisations of earlier operations would fill a default page of a list that is not restricted.
  if (operation.fields.some(field => field.name === 'limit')) {
    input.query = {...input.query, limit: 200};
  }
  if (operation.operationId in foreignClientIds) {
    foreignInput.body.clientId = foreignClientIds[operation.operationId];
  }
  const idKeyPaths = listKeyPaths(foreignInput).filter(keyPath => foreignIds.includes(getValue(foreignInput, keyPath)));
  const replaceId = (baseInput, keyPath) => replaceValue(baseInput, keyPath, getValue(foreignInput, keyPath));
  return [...idKeyPaths.map(keyPath => replaceId(input, keyPath)), idKeyPaths.reduce(replaceId, input), input];
}

describe.each(signedInOperations)("$operationId with another organisation's ids", operation => {
  const responses = [];
  let inputs;
  let expectedRows;

  beforeAll(async () => {
    const fixture = await createFixture();
    expectedRows = await selectForeignRows();
    inputs = listInputs(operation, fixture);
    for (const input of inputs) {
      responses.push(await sendOperation(operation, input, fixture.admin.accessToken).responseType('blob'));
    }
  });

  test('returns none of its data', () => {
    const foreignText = new RegExp(`${foreignFixture.privateText}|${foreignFixture.organisation.domain}`);

    expect(responses.map(response => String(response.body)).filter(text => foreignText.test(text))).toEqual([]);
  });

  test('returns none of its ids that the request did not hold', () => {
    const revealedIds = responses.flatMap((response, index) =>
      foreignIds.filter(id => String(response.body).includes(id) && !JSON.stringify(inputs[index]).includes(id)),
    );

    expect(revealedIds).toEqual([]);
  });

  if (operation.pathTemplate.includes('{id}')) {
    test('returns 404 for its entity', () => {
      const foreignResponses = responses.filter((_response, index) => foreignIds.includes(inputs[index].path.id));

      expect(new Set(foreignResponses.map(response => response.status))).toEqual(new Set([404]));
    });
  }

  test('writes no row that belongs or refers to it', async () => {
    expect(await selectForeignRows()).toEqual(expectedRows);
  });

  test('causes no server error', () => {
    expect(responses.map(response => response.status).filter(status => status >= 500)).toEqual([]);
  });
});
