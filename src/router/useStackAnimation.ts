import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

type StackAnimation = NativeStackNavigationOptions['animation'];

export function useStackAnimation(animation: StackAnimation): StackAnimation {
  return useReducedMotion() ? 'none' : animation;
}
