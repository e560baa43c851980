import type { ViewProps } from 'react-native';
import type { ColorName } from '../theme';
import type { IconName } from '../utils/appearances';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface IconLabelProps extends ViewProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function IconLabel({ icon, color, text, ...viewProps }: IconLabelProps) {
  return (
    <Row gap={8} {...viewProps}>
      <Icon name={icon} size={18} color={color} />
      <Column fill>
        <Typography variant="label" color={color}>
          {text}
        </Typography>
      </Column>
    </Row>
  );
}
