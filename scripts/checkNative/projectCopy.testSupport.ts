import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const COPIED_PATHS = [
  'android',
  'ios',
  'assets/fonts',
  'src/services',
  'src/domain/widget',
  'app.json',
  'package.json',
];
const GENERATED_DIRECTORY_NAMES = ['Pods', 'build', '.cxx', '.gradle'];

/** A temporary copy of the native sources, in which a test introduces a fault. */
export class ProjectCopy {
  readonly root = fs.mkdtempSync(path.join(os.tmpdir(), 'wantwait-native-'));

  constructor() {
    for (const copiedPath of COPIED_PATHS) {
      fs.cpSync(path.join(REPOSITORY_ROOT, copiedPath), path.join(this.root, copiedPath), {
        recursive: true,
        filter: sourcePath => !GENERATED_DIRECTORY_NAMES.includes(path.basename(sourcePath)),
      });
    }
    fs.symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(this.root, 'node_modules'),
      'junction',
    );
  }

  writeFile(filePath: string, text: string): void {
    fs.mkdirSync(path.join(this.root, path.dirname(filePath)), { recursive: true });
    fs.writeFileSync(path.join(this.root, filePath), text);
  }

  replaceInFile(filePath: string, pattern: string | RegExp, replacement: string): void {
    const text = fs.readFileSync(path.join(this.root, filePath), 'utf8');
    this.writeFile(filePath, text.replace(pattern, replacement));
  }

  removeFile(filePath: string): void {
    fs.rmSync(path.join(this.root, filePath), { recursive: true });
  }

  removeDirectory(): void {
    fs.rmSync(this.root, { recursive: true });
  }
}
