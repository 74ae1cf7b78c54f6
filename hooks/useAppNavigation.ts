import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from '../types/navigation';

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
