import type { ViewProps } from 'react-native';

/** Exposes a view as an image named `label`, or hides it from screen readers without one. */
export function getImageAccessibilityProps(label: string | undefined): ViewProps {
  return label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
}
