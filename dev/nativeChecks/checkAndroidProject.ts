import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { APPLICATION_ID } from '@/device/applicationId';
import { version } from '../../package.json';
import { listNativePackages } from './checkAutolinking';
import { assertFileIncludes, DEBUG_ENTRY, listSourceFiles } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const KOTLIN_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/com/platen/app`;
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const PRINTABLE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** An element with its attributes, without namespace prefixes, and its children by tag name. */
interface XmlElement {
  attributes?: Record<string, string | undefined>;
  [tagName: string]: unknown;
}

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  attributesGroupName: 'attributes',
  ignoreAttributes: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  removeNSPrefix: true,
});

/** Throws if the file is not well formed. */
function readXml(filePath: string): XmlElement {
  return xmlParser.parse(readFileSync(filePath, 'utf8'), true) as XmlElement;
}

/** `tagPath` is a list of nested tag names, such as `manifest/application`. */
function findElements(root: XmlElement, tagPath: string): XmlElement[] {
  return tagPath
    .split('/')
    .reduce(
      (parents, tag) => parents.flatMap(parent => (parent[tag] ?? []) as XmlElement[]),
      [root],
    );
}

function listAttribute(root: XmlElement, tagPath: string, attribute: string): string[] {
  return findElements(root, tagPath).flatMap(element => element.attributes?.[attribute] ?? []);
}

/** Merges the permissions of the app and its npm libraries, as Gradle does for a release build. */
function checkReleasePermissions(): void {
  const permissions = [
    MANIFEST_PATH,
    `${SOURCE_DIRECTORY}/release/AndroidManifest.xml`,
    ...listNativePackages().map(
      name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ),
  ]
    .filter(filePath => existsSync(filePath))
    .flatMap(filePath => findElements(readXml(filePath), 'manifest/uses-permission'))
    .map(element => element.attributes ?? {});
  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, node } of permissions) if (node === 'remove') names.delete(name);
  assert.deepEqual([...names], ['android.permission.CAMERA', 'android.permission.VIBRATE']);
}

function checkIntentFilters(): void {
  const manifest = readXml(MANIFEST_PATH);
  const filters = findElements(manifest, 'manifest/application/activity/intent-filter');
  const listMimeTypes = (action: string): string[] =>
    filters
      .filter(filter =>
        listAttribute(filter, 'action', 'name').includes(`android.intent.action.${action}`),
      )
      .flatMap(filter => listAttribute(filter, 'data', 'mimeType'));
  assert.deepEqual(listMimeTypes('SEND'), [...PRINTABLE_MIME_TYPES, 'text/plain']);
  assert.deepEqual(listMimeTypes('SEND_MULTIPLE'), PRINTABLE_MIME_TYPES);
  assert.deepEqual(listMimeTypes('VIEW'), PRINTABLE_MIME_TYPES);
  assert.deepEqual(listAttribute(manifest, 'manifest/application/activity', 'launchMode'), [
    'singleTask',
  ]);
}

/** Records and their files must be in the same backup. */
function checkBackupRules(): void {
  for (const [fileName, tagPath] of [
    ['data_extraction_rules', 'data-extraction-rules/cloud-backup/include'],
    ['data_extraction_rules', 'data-extraction-rules/device-transfer/include'],
    ['full_backup_content', 'full-backup-content/include'],
  ] as const) {
    const rules = readXml(`${RESOURCE_DIRECTORY}/xml/${fileName}.xml`);
    assert.deepEqual(listAttribute(rules, tagPath, 'domain'), ['database', 'file']);
    assertFileIncludes(MANIFEST_PATH, `@xml/${fileName}`);
  }
}

/** Returns the resources that a file defines, such as `mipmap/ic_launcher`. */
function listResources(filePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') return [`${resourceType}/${path.parse(filePath).name}`];
  const values = readXml(filePath);
  return ['color', 'string', 'style'].flatMap(tag =>
    listAttribute(values, `resources/${tag}`, 'name').map(name => `${tag}/${name}`),
  );
}

function checkResourceReferences(): void {
  const resources = listSourceFiles(RESOURCE_DIRECTORY).flatMap(listResources);
  for (const filePath of listSourceFiles(SOURCE_DIRECTORY).filter(name => name.endsWith('.xml'))) {
    // AppCompat defines the resources that start with abc_.
    const references = JSON.stringify(readXml(filePath)).match(/(?<="@)\w+\/(?!abc_)\w+/g) ?? [];
    for (const reference of references) {
      assert.ok(resources.includes(reference), `${filePath} refers to a missing @${reference}.`);
    }
  }
}

export function checkAndroidProject(): void {
  checkReleasePermissions();
  checkIntentFilters();
  checkBackupRules();
  checkResourceReferences();
  assertFileIncludes('android/app/build.gradle', `applicationId "${APPLICATION_ID}"`);
  assertFileIncludes('android/app/build.gradle', `versionName "${version}"`);
  assertFileIncludes(`${KOTLIN_DIRECTORY}/MainApplication.kt`, `"${DEBUG_ENTRY}"`);
  assertFileIncludes(`${KOTLIN_DIRECTORY}/MainActivity.kt`, 'setIntent(intent)');
}
