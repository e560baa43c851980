import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createComplex, createUser } from '../support/factories.ts';
import { fetchBody } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

it.each([
  ['래미안 원베일리', true],
  ['래미안원베일리', true],
  ['원베 일리', true],
  ['서초구 래미안', true],
  ['ｓｋｙ', true],
  ['', true],
  ['래미안 부산', false],
  ['%', false],
  ['래_안', false],
])('a search for %j finds the complex: %s', async (search, isExpected) => {
  const { id } = await createComplex(environment, {
    name: '래미안 원베일리 SKY',
    address: '서울 서초구 반포대로 333',
  });

  const results = await fetchBody(await createUser(environment), '/complexes', {
    search,
  });

  expect(results.some(result => result.id === id)).toBe(isExpected);
});

it.each([
  ['2021-08-01', true, true],
  ['2021-07-31', true, false],
  ['2023-05-01', false, false],
])(
  'a complex completed on %s with iotEnabled %s has homeControlAvailable %s',
  async (completedOn, iotEnabled, homeControlAvailable) => {
    const name = randomUUID();
    const { id } = await createComplex(environment, {
      name,
      completedOn,
      iotEnabled,
    });

    const results = await fetchBody(
      await createUser(environment),
      '/complexes',
      { search: name },
    );

    expect(results).toEqual([{ id, name, address: '', homeControlAvailable }]);
  },
);
