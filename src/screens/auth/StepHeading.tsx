import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Typography } from '../../components';

const stepCount = 2;

interface StepHeadingProps {
  stepNumber: 1 | 2;
  title: string;
  message: string;
}

export function StepHeading({ stepNumber, title, message }: StepHeadingProps) {
  const { t } = useTranslation();
  const label = t('auth.step', { stepNumber, stepCount });
  return (
    <Column gap={12}>
      <Column gap={6}>
        <Typography variant="label" color="brand">
          {label}
        </Typography>
        <ProgressBar label={label} fraction={stepNumber / stepCount} />
      </Column>
      <Column>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography color="textSecondary">{message}</Typography>
      </Column>
    </Column>
  );
}
