import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRouteParams } from './routeParams';

export const Stack = createNativeStackNavigator<StackRouteParams>();
