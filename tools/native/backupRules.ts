import type { Element } from '@xmldom/xmldom';
import { MANIFEST_PATH } from './androidManifest';
import { ANDROID_RESOURCES } from './androidResources';
import { findMissing, listElements, readXml } from './files';
import { parseSwift } from './swift';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map(domain => `exclude ${domain} .`);
const INCLUDE_DATABASES = ['database', 'file'].map(
  domain => `include ${domain} async-storage`,
);

function compareRules(
  parent: Element,
  expected: string[],
  location: string,
): string[] {
  const actual = listElements(parent, '*').map(rule => {
    const values = ['domain', 'path', 'requireFlags'].map(name =>
      rule.getAttribute(name),
    );
    return [rule.tagName, ...values].filter(Boolean).join(' ');
  });
  return [
    ...findMissing(expected, actual, `${location} lacks a rule`),
    ...findMissing(actual, expected, `${location} has an unexpected rule`),
  ];
}

function findAndroidFaults(): string[] {
  const [application] = listElements(readXml(MANIFEST_PATH), 'application');
  const extractionRules = readXml(
    `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
  );
  const [cloudBackup] = listElements(extractionRules, 'cloud-backup');
  const [deviceTransfer] = listElements(extractionRules, 'device-transfer');
  return [
    ...findMissing(
      [
        'android:allowBackup=true',
        'android:dataExtractionRules=@xml/data_extraction_rules',
        'android:fullBackupContent=@xml/backup_rules',
      ],
      [...application.attributes].map(({ name, value }) => `${name}=${value}`),
      '<application> lacks an attribute',
    ),
    ...compareRules(cloudBackup, EXCLUDE_ALL, '<cloud-backup>'),
    ...compareRules(deviceTransfer, INCLUDE_DATABASES, '<device-transfer>'),
    ...compareRules(
      readXml(`${ANDROID_RESOURCES}/xml/backup_rules.xml`),
      EXCLUDE_ALL,
      'xml/backup_rules.xml',
    ),
    ...compareRules(
      readXml(`${ANDROID_RESOURCES}/xml-v28/backup_rules.xml`),
      INCLUDE_DATABASES.map(rule => `${rule} deviceToDeviceTransfer`),
      'xml-v28/backup_rules.xml',
    ),
  ];
}

function findIosFaults(): string[] {
  const appDelegate = parseSwift('ios/Ferah/AppDelegate.swift');
  const expressions = appDelegate
    .findAll({
      rule: { any: [{ kind: 'call_expression' }, { kind: 'value_argument' }] },
    })
    .map(node => node.text());
  return findMissing(
    [
      'excludeStoredDataFromBackup()',
      'for: .applicationSupportDirectory',
      'directory.excludeFromBackup()',
    ],
    expressions,
    'AppDelegate.swift lacks a part of the backup exclusion',
  );
}

/** The databases must stay out of both cloud backups, and in Android's phone-to-phone transfer. */
export function findBackupFaults(): string[] {
  return [...findAndroidFaults(), ...findIosFaults()];
}
