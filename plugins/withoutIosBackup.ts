import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

const SWIFT_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/**
 * Excludes the Documents directory, which holds the stores and unsent attachments, from iOS backups.
 * The flag can be set only at run time, and expo-file-system has no call for it.
 */
export function withoutIosBackup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    // Throws when the anchor is missing, so a changed Expo template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-ios-backup',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}
