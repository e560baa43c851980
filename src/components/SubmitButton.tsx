import type { FormSubmitAction } from '../hooks/useFormSubmit';
import type { ButtonProps } from './Button';
import { ErrorText } from './ErrorText';
import { Column } from './Layout';
import { WriteButton } from './WriteButton';

export function SubmitButton({
  action,
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'variant' | 'disabled'> & {
  action: FormSubmitAction;
}) {
  return (
    <Column gap={8}>
      <ErrorText message={action.errorMessage} />
      <WriteButton action={action} {...buttonProps} />
    </Column>
  );
}
