import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {SignedInRoutes} from './routeTypes';

export const SignedInStack = createNativeStackNavigator<SignedInRoutes>();
