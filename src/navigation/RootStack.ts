import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootStackParams} from '../types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParams>();
