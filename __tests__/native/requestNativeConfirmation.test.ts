import { Alert } from 'react-native';
import { requestNativeConfirmation } from '../../src/native/requestNativeConfirmation';

const alertSpy = jest.spyOn(Alert, 'alert').mockReturnValue();
const options = {
  title: 'Delete this post?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep',
};

it('shows a destructive confirmation with the cancel button first', () => {
  requestNativeConfirmation({ ...options, isDestructive: true });

  expect(alertSpy.mock.lastCall).toMatchObject([
    'Delete this post?',
    'This can’t be undone.',
    [
      { text: 'Keep', style: 'cancel' },
      { text: 'Delete', style: 'destructive' },
    ],
    { cancelable: true },
  ]);
});

it.each([
  [true, 'Delete'],
  [false, 'Keep'],
])(
  'resolves to %s when the user presses "%s"',
  async (expectedResult, label) => {
    const confirmation = requestNativeConfirmation(options);
    const buttons = alertSpy.mock.lastCall?.[2];

    buttons?.find(button => button.text === label)?.onPress?.();

    expect(await confirmation).toBe(expectedResult);
  },
);

it('resolves to false when Android dismisses the dialog', async () => {
  const confirmation = requestNativeConfirmation(options);
  const alertOptions = alertSpy.mock.lastCall?.[3];

  alertOptions?.onDismiss?.();

  expect(await confirmation).toBe(false);
});
