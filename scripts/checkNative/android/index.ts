import type { NativeCheck } from '../nativeCheck';
import { findKotlinPackageProblems } from './kotlinPackages';
import { findManifestClassProblems } from './manifestClasses';
import { findPermissionProblems } from './permissions';
import { findResourceProblems } from './resources';
import { findXmlSyntaxProblems } from './xmlSyntax';

export const androidChecks: NativeCheck[] = [
  { name: 'Android: XML syntax', findProblems: findXmlSyntaxProblems },
  { name: 'Android: manifest classes', findProblems: findManifestClassProblems },
  { name: 'Android: resource references', findProblems: findResourceProblems },
  { name: 'Android: Kotlin packages', findProblems: findKotlinPackageProblems },
  { name: 'Android: permissions of npm packages', findProblems: findPermissionProblems },
];
