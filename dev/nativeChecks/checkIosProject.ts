import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';
import { APPLICATION_ID } from '@/device/applicationId';
import { version } from '../../package.json';
import { assertFileIncludes, DEBUG_ENTRY, listSourceFiles } from './projectFiles';

const APP_DIRECTORY = 'ios/Platen';
const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

interface InfoPlist extends Record<string, unknown> {
  CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  UILaunchScreen: { UIColorName: string; UIImageName: string };
}

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
}

function readPlist<Content>(fileName: string): Content {
  return parsePlist(readFileSync(`${APP_DIRECTORY}/${fileName}`, 'utf8')) as Content;
}

function checkInfoPlist(): void {
  const info = readPlist<InfoPlist>('Info.plist');
  assert.deepEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription') && info[key]),
    ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert.deepEqual(
    info.CFBundleDocumentTypes.flatMap(documentType => documentType.LSItemContentTypes),
    ['com.adobe.pdf', 'public.jpeg', 'public.png', 'public.plain-text'],
  );
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false, 'A share must arrive as a copy.');
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, false, 'Records must be backed up.');
  assert.match(
    JSON.stringify(info.UIApplicationSceneManifest ?? {}),
    /\.SceneDelegate"/,
    'A build from Xcode 27 does not launch without a scene delegate.',
  );
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  for (const setName of [`${UIColorName}.colorset`, `${UIImageName}.imageset`]) {
    assert.ok(existsSync(`${CATALOG_DIRECTORY}/${setName}`), `${setName} is missing.`);
  }
}

function checkPrivacyManifest(): void {
  const { NSPrivacyAccessedAPITypes } = readPlist<PrivacyManifest>('PrivacyInfo.xcprivacy');
  assert.deepEqual(
    NSPrivacyAccessedAPITypes.map(api => api.NSPrivacyAccessedAPIType).sort(),
    ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
      category => `NSPrivacyAccessedAPICategory${category}`,
    ),
  );
}

function checkAssetCatalog(): void {
  for (const filePath of listSourceFiles(CATALOG_DIRECTORY).filter(name =>
    name.endsWith('.json'),
  )) {
    const { images = [] } = JSON.parse(readFileSync(filePath, 'utf8')) as {
      images?: { filename: string }[];
    };
    for (const { filename } of images) {
      const imagePath = path.join(path.dirname(filePath), filename);
      assert.ok(existsSync(imagePath), `${imagePath} is missing. Run npm run icons.`);
    }
  }
}

function checkXcodeProject(): void {
  const project = XcodeProject.open('ios/Platen.xcodeproj/project.pbxproj');
  const target = project.rootObject.props.targets.find(candidate => PBXNativeTarget.is(candidate));
  assert.ok(target, 'The Xcode project has no app target.');

  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    const settings = props.buildSettings as unknown as Record<string, unknown>;
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APPLICATION_ID);
    assert.equal(settings.MARKETING_VERSION, version);
    assert.equal(settings.ENTRY_FILE, props.name === 'Debug' ? `${DEBUG_ENTRY}.tsx` : undefined);
  }
  assert.deepEqual(
    [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
      .flatMap(phase => phase.props.files.map(file => `ios/${file.props.fileRef?.props.path}`))
      .sort(),
    ['AppDelegate.swift', 'Images.xcassets', 'PrivacyInfo.xcprivacy'].map(
      name => `${APP_DIRECTORY}/${name}`,
    ),
  );
}

export function checkIosProject(): void {
  checkInfoPlist();
  checkPrivacyManifest();
  checkAssetCatalog();
  checkXcodeProject();
  assertFileIncludes('ios/Podfile', "setup_permissions(['Camera'])");
  assertFileIncludes('ios/Podfile', '$VCEnableLocation = false');
  assertFileIncludes(`${APP_DIRECTORY}/AppDelegate.swift`, 'class SceneDelegate');
  assertFileIncludes(`${APP_DIRECTORY}/AppDelegate.swift`, `forBundleRoot: "${DEBUG_ENTRY}"`);
  assertFileIncludes(`${APP_DIRECTORY}/AppDelegate.swift`, 'RCTLinkingManager.application(');
}
