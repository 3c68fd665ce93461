export const MAIN_SOURCE_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${MAIN_SOURCE_DIRECTORY}/java`;
export const RESOURCE_DIRECTORY = `${MAIN_SOURCE_DIRECTORY}/res`;
export const MANIFEST_PATH = `${MAIN_SOURCE_DIRECTORY}/AndroidManifest.xml`;
export const APP_GRADLE_PATH = 'android/app/build.gradle';
