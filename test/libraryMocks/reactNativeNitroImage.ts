import fs from 'node:fs/promises';

/** An image reduced to its size and its corner colors, clockwise from the top left. */
export interface MockImageData {
  width: number;
  height: number;
  corners: string[];
}

/** A mock image file ends with its `MockImageData` as JSON, after an optional binary header. */
function decodeImage(bytes: Buffer): MockImage {
  return new MockImage(JSON.parse(bytes.toString('latin1', bytes.indexOf('{'))));
}

/** As on Android, decoding ignores EXIF orientation, and JPEG stores transparency as black. */
class MockImage implements MockImageData {
  width: number;
  height: number;
  corners: string[];
  dispose = jest.fn();

  constructor({ width, height, corners }: MockImageData) {
    this.width = width;
    this.height = height;
    this.corners = corners;
  }

  async resizeAsync(width: number, height: number): Promise<MockImage> {
    return new MockImage({ ...this, width, height });
  }

  async rotateAsync(degrees: number): Promise<MockImage> {
    const splitIndex = 4 - degrees / 90;
    const corners = [...this.corners.slice(splitIndex), ...this.corners.slice(0, splitIndex)];
    const swappedSize = degrees % 180 === 90 && { width: this.height, height: this.width };
    return new MockImage({ ...this, ...swappedSize, corners });
  }

  async mirrorHorizontallyAsync(): Promise<MockImage> {
    const corners = [...this.corners.slice(0, 2).reverse(), ...this.corners.slice(2).reverse()];
    return new MockImage({ ...this, corners });
  }

  async renderIntoAsync(foreground: MockImage): Promise<MockImage> {
    const corners = foreground.corners.map((color, index) =>
      color === 'transparent' ? (this.corners[index] ?? color) : color,
    );
    return new MockImage({ ...this, corners });
  }

  saveToFileAsync(path: string, format: string): Promise<void> {
    const corners = this.corners.map(color => (color === 'transparent' ? '#000000ff' : color));
    return fs.writeFile(path, JSON.stringify({ ...this, corners, format }));
  }
}

export const Images = {
  loadFromFileAsync: jest.fn(async (path: string) => decodeImage(await fs.readFile(path))),
  loadFromEncodedImageDataAsync: jest.fn(async ({ buffer }: { buffer: ArrayBuffer }) =>
    decodeImage(Buffer.from(buffer)),
  ),
  loadFromRawPixelDataAsync: jest.fn(async ({ buffer }: { buffer: ArrayBuffer }) => {
    const color = `#${Buffer.from(buffer).toString('hex')}`;
    return new MockImage({ width: 1, height: 1, corners: Array(4).fill(color) });
  }),
};
