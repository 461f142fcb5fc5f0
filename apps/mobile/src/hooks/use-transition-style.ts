import { useReducedMotion } from 'react-native-reanimated';

/** A style that eases changes to these properties of an animated view, unless motion is reduced. */
export function useTransitionStyle<Property extends string>(...transitionProperty: Property[]) {
  const transitionDuration = useReducedMotion() ? 0 : 180;
  return { transitionProperty, transitionDuration, transitionTimingFunction: 'ease-out' } as const;
}
