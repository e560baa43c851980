import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  accessTable,
  callerNames,
  getAllowedCallerNames,
  getExpectedStatuses,
} from './accessTable.ts';
import { createFixture, getPrivateValueGroups } from './fixture.ts';
import { operations, sendOperation } from './openApiOperations.ts';
import { validInputs } from './validInputs.ts';

const environment = useTestEnvironment();

async function computeTableChecksums() {
  await environment.waitForJobs();
  const { rows } = await environment.db.execute(sql`
    select tablename, query_to_xml(
      format('select sum(hashtext(t::text)) from %I t', tablename), false, true, '') as checksum
    from pg_tables
    where schemaname = 'public' and tablename <> 'rate_limits'
    order by tablename`);
  return rows;
}

async function buildRequest(fixture, operation, callerName) {
  const caller = fixture[callerName];
  const input = await validInputs[operation.operationId](fixture, caller);
  return { operation, callerName, apiClient: caller.apiClient, input };
}

async function sendRequest({ operation, callerName, apiClient, input }) {
  const { status, text = '' } = await sendOperation(
    apiClient,
    operation,
    input,
  );
  return { callerName, input, status, text };
}

/** An error message may repeat an id that the request contained. */
function findLeakedValues(fixture, { callerName, input, text }) {
  return getPrivateValueGroups(fixture)
    .filter(({ readers }) => !readers.includes(callerName))
    .flatMap(({ values }) => values)
    .filter(
      value => text.includes(value) && !JSON.stringify(input).includes(value),
    )
    .map(value => ({ callerName, value, text }));
}

it('has one row in accessTable for each operation in openapi.json', () => {
  expect(Object.keys(accessTable).sort()).toEqual(
    operations.map(({ operationId }) => operationId).sort(),
  );
});

it('returns every private value of the fixture to its head or manager', async () => {
  const fixture = await createFixture(environment);
  let responseText = '';

  for (const operation of operations.filter(({ method }) => method === 'get')) {
    for (const callerName of ['head', 'manager']) {
      const request = await buildRequest(fixture, operation, callerName);
      responseText += (await sendRequest(request)).text;
    }
  }

  const privateValues = getPrivateValueGroups(fixture).flatMap(
    ({ values }) => values,
  );
  expect(privateValues.filter(value => !responseText.includes(value))).toEqual(
    [],
  );
});

describe.each(operations)('$operationId', operation => {
  const responses = [];
  let fixture, initialChecksums, checksumsAfterRejections;

  // Rejected callers go first, because a successful request can delete the resource.
  beforeAll(async () => {
    fixture = await createFixture(environment);
    const allowedNames = getAllowedCallerNames(operation.operationId);
    const rejectedRequests = [];
    for (const callerName of callerNames.filter(
      name => !allowedNames.includes(name),
    )) {
      rejectedRequests.push(await buildRequest(fixture, operation, callerName));
    }
    initialChecksums = await computeTableChecksums();
    responses.push(...(await Promise.all(rejectedRequests.map(sendRequest))));
    checksumsAfterRejections = await computeTableChecksums();
    for (const callerName of allowedNames) {
      responses.push(
        await sendRequest(await buildRequest(fixture, operation, callerName)),
      );
    }
  });

  it('returns the status in accessTable to each caller', () => {
    expect(
      Object.fromEntries(
        responses.map(({ callerName, status }) => [callerName, status]),
      ),
    ).toEqual(getExpectedStatuses(operation.operationId));
  });

  it('returns private values only to their readers', () => {
    expect(
      responses.flatMap(response => findLeakedValues(fixture, response)),
    ).toEqual([]);
  });

  it('changes no row for a rejected caller', () => {
    expect(checksumsAfterRejections).toEqual(initialChecksums);
  });
});
