import type { NativeCheck } from '../nativeCheck';
import { findAppGroupProblems } from './appGroup';
import { findAssetProblems } from './assetCatalogs';
import { findEmbeddingProblems } from './extensionEmbedding';
import { findFontProblems } from './fonts';
import { findProjectReferenceProblems } from './projectReferences';
import { findPropertyListProblems } from './propertyLists';
import { findSwiftSyntaxProblems } from './swiftSyntax';
import { findTargetMembershipProblems } from './targetMembership';
import { findUsageDescriptionProblems } from './usageDescriptions';

export const iosChecks: NativeCheck[] = [
  { name: 'iOS: Swift syntax', findProblems: findSwiftSyntaxProblems },
  { name: 'iOS: property lists and XML', findProblems: findPropertyListProblems },
  { name: 'iOS: project references', findProblems: findProjectReferenceProblems },
  { name: 'iOS: target membership', findProblems: findTargetMembershipProblems },
  { name: 'iOS: extension embedding', findProblems: findEmbeddingProblems },
  { name: 'iOS: App Group', findProblems: findAppGroupProblems },
  { name: 'iOS: usage descriptions', findProblems: findUsageDescriptionProblems },
  { name: 'iOS: fonts', findProblems: findFontProblems },
  { name: 'iOS: asset catalogs', findProblems: findAssetProblems },
];
