import { readXcodeProject, type XcodeTarget } from './xcodeProject';

export function findEmbeddingProblems(projectRoot: string): string[] {
  const { targets } = readXcodeProject(projectRoot);
  const app = targets.find(target => target.productName?.endsWith('.app'));
  if (app === undefined) {
    return ['The Xcode project has no application target'];
  }
  return targets
    .filter(target => target.isExtension)
    .flatMap(extension => findExtensionProblems(app, extension));
}

function findExtensionProblems(app: XcodeTarget, extension: XcodeTarget): string[] {
  const problems: string[] = [];
  if (!app.embeddedProductNames.some(productName => productName === extension.productName)) {
    problems.push(`Target ${app.name} does not embed ${extension.name}`);
  }
  if (!app.dependencyNames.includes(extension.name)) {
    problems.push(`Target ${app.name} does not depend on ${extension.name}`);
  }
  for (const identifier of extension.bundleIdentifiers) {
    if (!app.bundleIdentifiers.some(appIdentifier => identifier.startsWith(`${appIdentifier}.`))) {
      problems.push(`Bundle identifier ${identifier} is not prefixed with that of ${app.name}`);
    }
  }
  return problems;
}
