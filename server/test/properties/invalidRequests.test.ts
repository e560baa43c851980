import { expect, it } from 'vitest';
import { rateLimits } from '../../src/http/tables.ts';
import { getAllowedCallerNames } from '../isolation/accessTable.ts';
import { createFixture } from '../isolation/fixture.ts';
import { operations, sendOperation } from '../isolation/openApiOperations.ts';
import { validInputs } from '../isolation/validInputs.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  applyMutation,
  describeMutation,
  listJsonMutations,
  listParameterMutations,
} from './mutations.ts';

const environment = useTestEnvironment();

/** After one accepted request, these reject the same caller's next valid request. */
const singleUseOperationIds = [
  'changePassword',
  'deleteAccount',
  'linkHousehold',
  'createReservation',
];

it.each(
  operations.filter(
    ({ parameters, requestBody }) =>
      parameters ?? requestBody?.content['application/json'],
  ),
)(
  '$operationId returns no server error when one field is invalid',
  async operation => {
    const { operationId } = operation;
    const [callerName] = getAllowedCallerNames(operationId);
    let fixture = await createFixture(environment);
    const buildInput = () =>
      validInputs[operationId](fixture, fixture[callerName]);
    let validInput = await buildInput();
    const mutations = [
      ...listParameterMutations(operation, validInput),
      ...(validInput.body ? listJsonMutations(validInput.body, ['body']) : []),
    ];

    for (const mutation of mutations) {
      await environment.db.delete(rateLimits);
      const response = await sendOperation(
        fixture[callerName].apiClient,
        operation,
        applyMutation(validInput, mutation),
      );

      expect
        .soft(response.status, describeMutation(mutation))
        .toBeLessThan(500);

      if (response.ok) {
        if (singleUseOperationIds.includes(operationId)) {
          fixture = await createFixture(environment);
        }
        validInput = await buildInput();
      }
    }
  },
  120_000,
);
