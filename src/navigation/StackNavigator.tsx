import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../api';
import { useOptionalAccount } from '../hooks';
import { fontFamilies, useThemeColors } from '../theme';
import { canControlHome } from '../utils/accountAccess';
import {
  accountScreens,
  householdLinkScreens,
  onboardingScreens,
} from './accountScreens';
import { communityScreens } from './communityScreens';
import { householdScreens } from './householdScreens';
import { managerScreens } from './managerScreens';
import { ScreenFrame } from './ScreenFrame';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import type { NavigationStage } from './useNavigationStage';

function renderStackFrame({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  // Each tab has its own frame, below its header.
  return route.name === 'Tabs' ? (
    children
  ) : (
    <ScreenFrame>{children}</ScreenFrame>
  );
}

/** The first screen of a stage is its initial route. */
function renderStageScreens(
  stage: NavigationStage,
  account: Account | undefined,
) {
  if (stage !== 'unlinked' && stage !== 'linked') {
    return onboardingScreens[stage];
  }
  return (
    <>
      {stage === 'linked' && (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ headerShown: false }}
          />
          {communityScreens}
        </>
      )}
      {!account?.membership && householdLinkScreens}
      {account && canControlHome(account) && householdScreens}
      {account?.isManager && managerScreens}
      {accountScreens}
    </>
  );
}

export function StackNavigator({ stage }: { stage: NavigationStage }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const account = useOptionalAccount();
  return (
    <Stack.Navigator
      screenLayout={renderStackFrame}
      screenOptions={({ route }) => ({
        title: t(`titles.${route.name}`),
        headerTitleAlign: 'center',
        headerTitleStyle: { fontFamily: fontFamilies.bold, fontSize: 17 },
        headerTintColor: colors.textPrimary,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        // The iOS back menu closes several screens at once, which usePreventRemove cannot intercept.
        headerBackButtonMenuEnabled: false,
      })}
    >
      {renderStageScreens(stage, account)}
    </Stack.Navigator>
  );
}
