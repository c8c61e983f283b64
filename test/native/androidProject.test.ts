import { MANIFEST_PATH } from '../../tools/native/androidManifest';
import {
  listElements,
  listMatches,
  readText,
  readXml,
} from '../../tools/native/files';

test("the manifest discards a library's maxSdkVersion for SCHEDULE_EXACT_ALARM", () => {
  const permissions = listElements(readXml(MANIFEST_PATH), 'uses-permission');
  const exactAlarmPermission = permissions.find(
    element =>
      element.getAttribute('android:name') ===
      'android.permission.SCHEDULE_EXACT_ALARM',
  );

  expect(exactAlarmPermission?.getAttribute('tools:remove')).toBe(
    'android:maxSdkVersion',
  );
});

test('geolocation-service compiles against play-services-location 21 or later', () => {
  const [majorVersion] = listMatches(
    readText('android/build.gradle'),
    /playServicesLocationVersion = "(\d+)\./g,
  );

  expect(Number(majorVersion)).toBeGreaterThanOrEqual(21);
});
