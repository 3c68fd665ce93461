import type { FakeFileHost } from '../fakes/fakeFileHost';

/** A download stands in for the share sheet, and the browser's file chooser for the picker. */
export const browserFileHost: FakeFileHost = {
  async shareFile(name, mimeType, bytes) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'shared';
  },
  async pickFile() {
    const file = await openFileChooser();
    return file === null ? null : new Uint8Array(await file.arrayBuffer());
  },
  readImage: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};

function openFileChooser(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
