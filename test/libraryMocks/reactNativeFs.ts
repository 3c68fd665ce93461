import { mkdirSync, mkdtempSync, existsSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

/**
 * `@dr.pogodin/react-native-fs` on a real temporary directory. Like the library, it does not
 * percent-decode paths, and the directory's name has a space so that a missed conversion fails.
 */
const rootDirectory = mkdtempSync(`${tmpdir()}/wantwait container-`);

export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const DocumentDirectoryPath = `${rootDirectory}/Documents`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp/`;

beforeEach(() => {
  for (const directory of [CachesDirectoryPath, DocumentDirectoryPath, TemporaryDirectoryPath]) {
    mkdirSync(directory, { recursive: true });
  }
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

export const { readdir, readFile, stat, writeFile } = fs;
export const exists = jest.fn(async (path: string) => existsSync(path));
export const mkdir = jest.fn((path: string) => fs.mkdir(path, { recursive: true }));
export const unlink = jest.fn((path: string) => fs.rm(path, { recursive: true }));

/** As on iOS, an existing destination is an error. */
export const copyFile = jest.fn((sourcePath: string, outputPath: string) =>
  fs.copyFile(sourcePath, outputPath, fs.constants.COPYFILE_EXCL),
);

/** Implements the library's `ascii` encoding, which is Latin-1. */
export async function read(path: string, length: number, position: number): Promise<string> {
  return (await fs.readFile(path)).toString('latin1', position, position + length);
}

export async function readDir(directory: string): Promise<{ name: string; path: string }[]> {
  return (await fs.readdir(directory)).map(name => ({ name, path: `${directory}/${name}` }));
}
