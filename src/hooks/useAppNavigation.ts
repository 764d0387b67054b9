import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '@typings/routes';

export const useAppNavigation = (): NativeStackNavigationProp<Routes> =>
  useNavigation();
