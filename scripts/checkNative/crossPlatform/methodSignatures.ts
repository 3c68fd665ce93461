import { findCaptures } from '../findCaptures';

/** Lists abstract methods with Kotlin's type names, such as `writeSnapshot(String, Promise)`. */
export function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(/abstract .*?(\w+)\((.*)\);/g)].map(([, name, parameters = '']) => {
    const types = parameters.match(/\w+(?= \w+(?:,|$))/g) ?? [];
    const kotlinTypes = types.map(type => type.charAt(0).toUpperCase() + type.slice(1));
    return `${name}(${kotlinTypes.join(', ')})`;
  });
}

/** Lists overrides in the format of `listJavaSignatures`. */
export function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(([, name, parameters = '']) => {
    const types = parameters.match(/(?<=: )\w+/g) ?? [];
    return `${name}(${types.join(', ')})`;
  });
}

/** Lists the instance methods from `declaration` to its `@end`, without parameter names. */
export function listObjectiveCSignatures(source: string, declaration: string): string[] {
  return findCaptures(source, new RegExp(`${declaration}\\b(.*?)@end`, 'gs'))
    .flatMap(body => findCaptures(body, /^- ([^;{]+)/gm))
    .map(method =>
      method
        .replace(/(?<=:\([^)]*\))\w+/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    );
}
