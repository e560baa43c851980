import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';

// Inlined at build time. A release build fails unless MARU_API_URL is an HTTPS URL.
const apiUrl = process.env.MARU_API_URL ?? 'http://localhost:4000';
const nativeServices = createNativeServices(apiUrl);

function NativeApp() {
  return <App apiUrl={apiUrl} nativeServices={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
