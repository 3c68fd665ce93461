import { readPropertyList } from './propertyLists';

const INFO_PLIST_PATH = 'ios/Wantwait/Info.plist';

/** A web view reaches all four, through its file upload and image menus. */
const REQUIRED_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** iOS terminates an app that accesses a protected resource without its usage description. */
export function findUsageDescriptionProblems(projectRoot: string): string[] {
  const infoPlist = readPropertyList(projectRoot, INFO_PLIST_PATH);
  return REQUIRED_KEYS.filter(key => !infoPlist[key]).map(
    key => `${INFO_PLIST_PATH} has no ${key}`,
  );
}
