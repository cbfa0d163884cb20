import { existsSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse as parseSource, registerDynamicLanguage } from '@ast-grep/napi';
import xcode from '@bacons/xcode';
import { parse as parsePlist } from 'plist';
import { findMatches, listNativeFiles, MOBILE_DIRECTORY, readMobileFile } from './projectFiles.ts';

registerDynamicLanguage({ swift });

const PROJECT_PATH = 'ios/Treadcast.xcodeproj/project.pbxproj';
const project = xcode.XcodeProject.open(join(MOBILE_DIRECTORY, PROJECT_PATH));

function getTarget(name) {
  return project.rootObject.props.targets.find(target => target.props.name === name);
}

function listPhasePaths(targetName, phaseType) {
  const phase = getTarget(targetName).props.buildPhases.find(({ isa }) => isa === phaseType);
  return phase.props.files.map(file =>
    relative(MOBILE_DIRECTORY, file.props.fileRef.getRealPath()),
  );
}

/** The parser marks an unexpected token with ERROR, and inserts an empty node for a missing one. */
function listSyntaxErrors(node) {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [`line ${node.range().start.line + 1}: ${node.kind()}`]
    : node.children().flatMap(listSyntaxErrors);
}

test.each(listNativeFiles(/\.swift$/))('%s has no syntax error', path => {
  const root = parseSource('swift', readMobileFile(path)).root();
  expect(listSyntaxErrors(root)).toEqual([]);
});

test.each(listNativeFiles(/\.(plist|entitlements|xcprivacy)$/))('%s parses', path => {
  expect(Object.keys(parsePlist(readMobileFile(path)))).not.toEqual([]);
});

test.each(listNativeFiles(/Contents\.json$/))('%s names only images that exist', path => {
  const { images = [] } = JSON.parse(readMobileFile(path));
  const imagePaths = images.map(image => join(MOBILE_DIRECTORY, path, '..', image.filename));
  expect(imagePaths.filter(imagePath => !existsSync(imagePath))).toEqual([]);
});

test('every object id in the project is defined', () => {
  const objectIds = findMatches([PROJECT_PATH], /\b([0-9A-F]{24})\b/g);
  expect(objectIds.filter(objectId => !project.has(objectId))).toEqual([]);
});

test.each(['Treadcast', 'TreadcastWidget'])('%s compiles its own and the shared sources', name => {
  const expectedPaths = listNativeFiles(new RegExp(`^ios/(${name}|Shared)/.*\\.(swift|mm)$`));
  expect(listPhasePaths(name, 'PBXSourcesBuildPhase').sort()).toEqual(expectedPaths.sort());
});

test.each(['Treadcast', 'TreadcastWidget'])('every resource of %s exists', name => {
  const paths = listPhasePaths(name, 'PBXResourcesBuildPhase');
  expect(paths.filter(path => !existsSync(join(MOBILE_DIRECTORY, path)))).toEqual([]);
});

test('the app builds and embeds the widget extension', () => {
  const { dependencies, buildPhases } = getTarget('Treadcast').props;
  const embedPhase = buildPhases.find(({ isa }) => isa === 'PBXCopyFilesBuildPhase');
  expect(dependencies.map(({ props }) => props.target.props.name)).toEqual(['TreadcastWidget']);
  expect(embedPhase.props.files.map(({ props }) => props.fileRef.props.path)).toEqual([
    'TreadcastWidget.appex',
  ]);
});

test('Info.plist registers exactly the bundled fonts', () => {
  const fontNames = listPhasePaths('Treadcast', 'PBXResourcesBuildPhase')
    .filter(path => path.endsWith('.ttf'))
    .map(path => basename(path));
  const { UIAppFonts } = parsePlist(readMobileFile('ios/Treadcast/Info.plist'));
  expect(UIAppFonts.sort()).toEqual(fontNames.sort());
});

test.each([
  ['Debug', 'index.dev.js'],
  ['Release', 'index.js'],
])('the %s configuration bundles %s', (name, expectedEntry) => {
  const { buildConfigurations } = getTarget('Treadcast').props.buildConfigurationList.props;
  const configuration = buildConfigurations.find(({ props }) => props.name === name);
  expect(configuration.props.buildSettings.ENTRY_FILE).toBe(expectedEntry);
});
