import { MAX_HEADER_FONT_SCALE } from '@treadcast/mobile/src/components/common/Screen';
import { Dimensions } from 'react-native';

const MAX_TEXT_SIZE_PX = 64;

/** Scales the inline text sizes below `selector`. A later call overrides an earlier one. */
function scaleText(selector: string, fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  for (let size = 1; size <= MAX_TEXT_SIZE_PX; size++) {
    for (const property of ['font-size', 'line-height']) {
      styleSheet.insertRule(
        `${selector} [style*="${property}: ${size}px"] { ${property}: ${size * fontScale}px !important }`,
      );
    }
  }
  document.adoptedStyleSheets.push(styleSheet);
}

/**
 * Approximates a phone's text size setting, which react-native-web lacks. It lasts until the window
 * is resized.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  scaleText('body', fontScale);
  scaleText('[data-testid=screen-header]', Math.min(fontScale, MAX_HEADER_FONT_SCALE));
  scaleText('[role=tablist]', 1);
}
