import { useTranslation } from 'react-i18next';
import {
  Button,
  IconDisc,
  ListRow,
  RowGroup,
  ScrollScreen,
} from '../../components';
import type { ScreenProps } from '../../navigation/routeParams';
import { BrandHeading } from './BrandHeading';
import { LanguageButton } from './LanguageButton';

const highlights = [
  { key: 'control', icon: 'lightbulb-outline', tone: 'warning' },
  { key: 'services', icon: 'package-variant-closed', tone: 'info' },
  { key: 'community', icon: 'forum-outline', tone: 'success' },
] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      isCentered
      footer={
        <>
          <Button
            icon="email-outline"
            label={t('auth.signInWithEmail')}
            onPress={() => navigation.navigate('Credentials')}
          />
          <Button
            variant="tinted"
            label={t('titles.SignUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }
    >
      <BrandHeading title={t('titles.Tabs')} message={t('auth.tagline')} />
      <RowGroup>
        {highlights.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconDisc icon={icon} tone={tone} />}
            title={t(`auth.highlights.${key}.title`)}
            subtitle={t(`auth.highlights.${key}.message`)}
          />
        ))}
      </RowGroup>
      <LanguageButton />
    </ScrollScreen>
  );
}
