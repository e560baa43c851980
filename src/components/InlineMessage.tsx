import { StyleSheet } from 'react-native';
import { radii, sizes, useThemeColors, type Tone } from '../theme';
import type { IconName } from '../utils/appearances';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface InlineMessageProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

export function InlineMessage({
  title,
  message,
  tone = 'brand',
  icon = 'information-outline',
  onPress,
}: InlineMessageProps) {
  const colors = useThemeColors();
  const content = (
    <Row
      gap={10}
      style={[styles.container, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <Column fill>
        <Typography variant="label" color={tone}>
          {title}
        </Typography>
        {message ? (
          <Typography variant="detail" color="textPrimary">
            {message}
          </Typography>
        ) : null}
      </Column>
      {onPress && <Icon name="chevron-right" color={tone} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    padding: 12,
    borderRadius: radii.field,
  },
});
