import { Dimensions } from 'react-native';
import { readTextScalingProps, type TextScalingProps } from './readTextScalingProps';

declare global {
  interface Window {
    /** Stands in for a phone's text size setting. `fontScale` 1 is the default size. */
    setFontScale: (fontScale: number) => void;
  }
}

interface TextElement {
  element: HTMLElement;
  props: TextScalingProps;
  fontSize: number;
  /** NaN when the line height follows the font. */
  lineHeight: number;
}

const MIN_FITTED_FONT_SIZE = 4;

function listTextElements(): TextElement[] {
  return [...document.body.querySelectorAll<HTMLElement>('*')].flatMap((element) => {
    const props = readTextScalingProps(element);
    if (!props || props.allowFontScaling === false) return [];
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, props, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
}

/** A filled animation overrides the style that React set, and cancelling it restores that style. */
function overrideStyle(element: HTMLElement, style: Keyframe): Animation {
  const animation = element.animate([style, style], { fill: 'forwards' });
  animation.persist();
  return animation;
}

function scaleText(text: TextElement, fontScale: number): Animation {
  const multiplier = Math.min(fontScale, text.props.maxFontSizeMultiplier || Infinity);
  return overrideStyle(text.element, {
    fontSize: `${text.fontSize * multiplier}px`,
    lineHeight: Number.isNaN(text.lineHeight) ? 'normal' : `${text.lineHeight * multiplier}px`,
  });
}

function shrinkTextToFit({ element }: TextElement): Animation[] {
  const overrides: Animation[] = [];
  let fontSize = parseFloat(getComputedStyle(element).fontSize);
  while (element.scrollWidth > element.clientWidth && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize -= 1;
    overrides.push(overrideStyle(element, { fontSize: `${fontSize}px` }));
  }
  return overrides;
}

/**
 * Defines `window.setFontScale`. Call it before the first render: its `Dimensions` listener must
 * run before those of `useWindowDimensions`, to which react-native-web reports a scale of 1.
 */
export function installFontScaleControl(): void {
  let currentFontScale = 1;
  let overrides: Animation[] = [];

  const applyFontScale = (): void => {
    for (const override of overrides.splice(0)) override.cancel();
    if (currentFontScale === 1) return;
    const texts = listTextElements();
    overrides = [
      ...texts.map((text) => scaleText(text, currentFontScale)),
      ...texts.filter(({ props }) => props.adjustsFontSizeToFit).flatMap(shrinkTextToFit),
    ];
  };
  const observer = new MutationObserver(applyFontScale);

  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
    // Text is fitted again once the app has rendered the new dimensions.
    requestAnimationFrame(() => requestAnimationFrame(applyFontScale));
  });

  window.setFontScale = (fontScale) => {
    currentFontScale = fontScale;
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    applyFontScale();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
