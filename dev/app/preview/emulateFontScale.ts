import { Dimensions } from 'react-native';

const MAX_TEXT_SIZE_PX = 64;

/**
 * Scales text as a phone's text size setting does, which react-native-web lacks. It ignores
 * `maxFontSizeMultiplier` and `allowFontScaling`, and lasts until the window is resized.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const styleSheet = new CSSStyleSheet();
  for (let size = 1; size <= MAX_TEXT_SIZE_PX; size++) {
    for (const property of ['font-size', 'line-height']) {
      styleSheet.insertRule(
        `[style*="${property}: ${size}px"]:not([role=tablist] *) { ${property}: ${size * fontScale}px !important }`,
      );
    }
  }
  document.adoptedStyleSheets.push(styleSheet);
}
