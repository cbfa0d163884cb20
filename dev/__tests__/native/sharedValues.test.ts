import {
  APP_URL_PREFIX,
  VERDICTS,
  WIDGET_SNAPSHOT_VERSION,
  widgetSnapshotSchema,
} from '@treadcast/common';
import { findMatches, listNativeFiles, readMobileFile } from './projectFiles.ts';

// Native code can't import these values from TypeScript, so each test compares the copies.

const entrySchema = widgetSnapshotSchema.shape.entries.element;
const snapshotKeys = [widgetSnapshotSchema, entrySchema, entrySchema.shape.rows.element].flatMap(
  schema => Object.keys(schema.shape),
);

test('both snapshot readers support the current version', () => {
  const readerPaths = listNativeFiles(/WidgetSnapshot\.(kt|swift)$/);
  const versions = findMatches(readerPaths, /supported_?version = (\d+)/gi).map(Number);
  expect(versions).toEqual([WIDGET_SNAPSHOT_VERSION, WIDGET_SNAPSHOT_VERSION]);
});

test.each([
  ['Swift', /WidgetSnapshot\.swift$/, /let (\w+):/g],
  ['Kotlin', /WidgetSnapshot\.kt$/, /\.get\w+\("(\w+)"\)/g],
])('the %s reader uses only keys of the snapshot schema', (_, pathPattern, keyPattern) => {
  const keys = findMatches(listNativeFiles(pathPattern), keyPattern);
  expect(keys).not.toEqual([]);
  expect(snapshotKeys).toEqual(expect.arrayContaining(keys));
});

test('both platforms register the URL scheme', () => {
  const schemes = [
    ...findMatches(
      listNativeFiles(/Manifest\.xml$/),
      /BROWSABLE" \/>\s*<data android:scheme="(\w+)/g,
    ),
    ...findMatches(listNativeFiles(/Info\.plist$/), /URLSchemes<\/key>\s*<array>\s*<string>(\w+)/g),
  ];
  expect(schemes.map(scheme => `${scheme}://`)).toEqual([APP_URL_PREFIX, APP_URL_PREFIX]);
});

describe.each(VERDICTS)('the badge of %s', verdict => {
  const [themeColor] = findMatches(
    ['src/styles/theme.ts'],
    new RegExp(`${verdict}: '#(\\w+)'`, 'g'),
  );

  test('has the theme color on Android', () => {
    expect(readMobileFile('android/app/src/main/res/values/colors.xml')).toContain(
      `"verdict_${verdict.toLowerCase()}">#${themeColor}<`,
    );
  });

  test('has the theme color on iOS', () => {
    const path = `ios/TreadcastWidget/Assets.xcassets/${verdict}.colorset/Contents.json`;
    const { red, green, blue } = JSON.parse(readMobileFile(path)).colors[0].color.components;
    expect(`${red}${green}${blue}`.replaceAll('0x', '')).toBe(themeColor);
  });
});

test('the Android vector icons have the path of mark.svg', () => {
  const [markPath] = findMatches(['src/assets/mark.svg'], / d="(.+?)"/g);
  const iconPaths = listNativeFiles(/ic_(launcher_foreground|notification)\.xml$/);
  expect(findMatches(iconPaths, /pathData="(.+?)"/g)).toEqual([markPath, markPath]);
});
