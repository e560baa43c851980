import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { api } from '../api';
import { AccountContext } from '../hooks/useAccount';
import { useServerConnection } from '../realtime/useServerConnection';
import { useAppSelector } from '../store/storeHooks';
import { PushBanner } from './PushBanner';
import { StackNavigator } from './StackNavigator';
import { ToastHost } from './ToastHost';
import { useLocaleSync } from './useLocaleSync';
import { useNavigationStage } from './useNavigationStage';
import { useNavigationTheme } from './useNavigationTheme';

function RehydratedNavigator() {
  const theme = useNavigationTheme();
  const token = useAppSelector(state => state.session.token);
  const { account } = api.useGetAccountQuery(undefined, {
    skip: !token,
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData }) => ({ account: currentData }),
  });
  const stage = useNavigationStage(account);
  useServerConnection();
  useLocaleSync(account);

  // A new key closes every screen, so that no route parameter outlives the access that it came from.
  const accessKey = [
    stage,
    account?.id,
    account?.membership?.id,
    account?.membership?.status,
  ].join();

  return (
    <AccountContext value={account}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <NavigationContainer key={accessKey} theme={theme}>
        <StackNavigator stage={stage} />
        {stage === 'linked' && <PushBanner />}
      </NavigationContainer>
      <ToastHost />
    </AccountContext>
  );
}

export function AppNavigator() {
  const isRehydrated = useAppSelector(state => state.isRehydrated);
  return isRehydrated ? <RehydratedNavigator /> : null;
}
