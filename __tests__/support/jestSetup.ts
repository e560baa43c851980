import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 45_000 });

const consoleSpies = [
  jest.spyOn(console, 'error'),
  jest.spyOn(console, 'warn'),
];

afterEach(() => {
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
