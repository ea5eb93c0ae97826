import {Dimensions, Text, TextInput, type TextProps} from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

const SCALED_TEXT_CSS = `[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}`;

/**
 * The props of the Text or TextInput that rendered `element`. react-native-web leaves the scaling
 * props out of the DOM, so only React's tree has them.
 */
const findTextProps = (element: HTMLElement): TextProps | undefined => {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  let fiber = hostFiber?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return undefined;
};

/** Nested text inherits the limits of its parent. */
const getScale = (element: HTMLElement, fontScale: number): number => {
  const props = findTextProps(element);
  if (!props) {
    return fontScale;
  }
  return props.allowFontScaling === false
    ? 1
    : Math.min(
        props.maxFontSizeMultiplier || Infinity,
        getScale(element.parentElement!, fontScale),
      );
};

const scaleText = (element: HTMLElement, scale: number): void => {
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.dataset.scaled = '';
  element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
  element.style.setProperty(
    '--line-height',
    lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
  );
};

/** Applies the phone's text size setting, which react-native-web ignores. */
export const emulateFontScale = (fontScale: number): void => {
  const setWindowFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_CSS);
  document.adoptedStyleSheets.push(styleSheet);

  new MutationObserver(() => {
    // `scaleText` reads the unscaled sizes.
    styleSheet.disabled = true;
    document.querySelectorAll<HTMLElement>('#phone *').forEach(element => {
      if (findTextProps(element)) {
        scaleText(element, getScale(element, fontScale));
      }
    });
    styleSheet.disabled = false;
  }).observe(document.body, {childList: true, subtree: true});
};
