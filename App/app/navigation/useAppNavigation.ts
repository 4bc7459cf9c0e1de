import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams } from './types';

/** Opens any feature's screen by name: `navigate`, `push`, `replace`, `goBack`. */
export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<StackParams>>();
