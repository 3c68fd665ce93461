import type { NativeCheck } from '../nativeCheck';
import { findAutolinkingProblems } from './autolinking';
import { findIdentifierProblems } from './identifiers';
import { findSnapshotFieldProblems } from './snapshotFields';
import { findTurboModuleProblems } from './turboModules';

export const crossPlatformChecks: NativeCheck[] = [
  { name: 'Both: autolinking', findProblems: findAutolinkingProblems },
  { name: 'Both: codegen and TurboModules', findProblems: findTurboModuleProblems },
  { name: 'Both: widget snapshot fields', findProblems: findSnapshotFieldProblems },
  { name: 'Both: identifiers and version', findProblems: findIdentifierProblems },
];
