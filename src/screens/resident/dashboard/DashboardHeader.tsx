import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, NoticeButton, Row, Typography } from '../../../components';
import { useAccount, useDashboardField } from '../../../hooks';
import { createThemedStyles, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

export function DashboardHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { complex, membership, displayName } = useAccount();
  const unreadNoticeCount = useDashboardField('unreadNoticeCount');
  return (
    <Row style={[styles.header, { paddingTop: insets.top + 12 }]}>
      <Column fill gap={0}>
        <Typography
          variant="detail"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {joinDetails([
            membership && t('household.address', membership),
            complex?.name,
          ])}
        </Typography>
        <Typography
          role="heading"
          variant="tabTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {t('dashboard.greeting', { displayName })}
        </Typography>
      </Column>
      <NoticeButton unreadCount={unreadNoticeCount} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: {
      paddingBottom: 12,
      paddingLeft: spacing.gutter,
      paddingRight: 8,
      backgroundColor: colors.surface,
    },
  }),
);
