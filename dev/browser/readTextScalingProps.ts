import type { TextProps } from 'react-native';

export type TextScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit'
>;

interface Fiber {
  type: string | { displayName?: string } | null;
  memoizedProps: TextScalingProps;
  return: Fiber | null;
}

const FIBER_KEY_PREFIX = '__reactFiber$';
const TEXT_COMPONENT_NAMES = ['Text', 'TextInput'];

/**
 * Returns the props of the `Text` or `TextInput` that rendered `element`, or null for any other
 * element. react-native-web drops these props, so they exist only on the React fiber.
 */
export function readTextScalingProps(element: Element): TextScalingProps | null {
  const hostFiber = Object.entries(element).find(([key]) =>
    key.startsWith(FIBER_KEY_PREFIX),
  )?.[1] as Fiber | undefined;
  for (let fiber = hostFiber?.return; fiber; fiber = fiber.return) {
    if (typeof fiber.type === 'string') return null;
    if (TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName ?? '')) return fiber.memoizedProps;
  }
  return null;
}
