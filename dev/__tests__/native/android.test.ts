import { XMLValidator } from 'fast-xml-parser';
import { findMatches, listNativeFiles, readMobileFile } from './projectFiles.ts';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const xmlPaths = listNativeFiles(/\.xml$/);
const kotlinPaths = listNativeFiles(/\.kt$/);

/** Each resource as `type/name`. */
function listDefinedResources() {
  const fileResources = listNativeFiles(/\/res\/(?!values).*\./).map(path =>
    path.replace(/.*\/res\/([a-z]+).*\/(\w+)\..*/, '$1/$2'),
  );
  const valueResources = findMatches(xmlPaths, /<(\w+ name="\w+)"/g).map(tag =>
    tag.replace(' name="', '/'),
  );
  return [...fileResources, ...valueResources, ...findMatches(xmlPaths, /@\+(id\/\w+)/g)];
}

test.each(xmlPaths)('%s is well-formed', path => {
  expect(XMLValidator.validate(readMobileFile(path))).toBe(true);
});

test('every resource that XML or Kotlin references is defined', () => {
  const definedResources = listDefinedResources();
  const references = [
    // AppCompat defines the names that start with abc_.
    ...findMatches(xmlPaths, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...findMatches(kotlinPaths, /(?<![\w.])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
  ];
  expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
});

test('the small icon of notifications is defined', () => {
  expect(listDefinedResources()).toContain('drawable/ic_notification');
});

test.each(findMatches([MANIFEST_PATH], /android:name="\.([\w.]+)"/g))(
  'the manifest component %s has a source file',
  className => {
    expect(kotlinPaths).toContain(
      `android/app/src/main/java/com/treadcast/app/${className.replaceAll('.', '/')}.kt`,
    );
  },
);

test('the manifest requests only the approximate location', () => {
  expect(findMatches([MANIFEST_PATH], /permission\.(\w+_LOCATION)/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
  ]);
});

test('the shortcut targets the application id', () => {
  const [applicationId] = findMatches(['android/app/build.gradle'], /applicationId "(.+)"/g);
  expect(findMatches(xmlPaths, /targetPackage="(.+?)"/g)).toEqual([applicationId]);
});
