import { Dimensions } from 'react-native';

import { TEXT_VARIANTS } from '../../src/config/theme';

function scaleElement(element: HTMLElement, fontScale: number): void {
  const isInput = element.matches('input, textarea');
  const style = getComputedStyle(element);
  // An input has no line height, and the last variant of its size is the body text that it uses.
  const variant = Object.values(TEXT_VARIANTS).findLast(
    ({ fontSize, lineHeight }) =>
      style.fontSize === `${fontSize}px` && (isInput || style.lineHeight === `${lineHeight}px`),
  );
  element.dataset.scaled = 'true';
  if (!variant) return;
  const scale = Math.min(fontScale, variant.maxScale);
  element.style.fontSize = `${variant.fontSize * scale}px`;
  if (!isInput) element.style.lineHeight = `${variant.lineHeight * scale}px`;
}

/** Stands in for the phone's text size setting, which browsers lack: `?textScale=2` is 200%. */
export function emulateTextScale(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('textScale'));
  if (!fontScale) return;

  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>(':is([dir], [dir] span, input, textarea):not([data-scaled])')
      .forEach((element) => scaleElement(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
