export const SAMPLE_IMAGE_NAMES = [
  'desk-lamp',
  'espresso-maker',
  'headphones',
  'running-shoe',
  'satchel',
] as const;

export type SampleImageName = (typeof SAMPLE_IMAGE_NAMES)[number];

/** Metro serves every image of the project under `/assets/`. */
export function getSampleImageUri(name: SampleImageName): string {
  return `/assets/dev/samples/images/${name}.png`;
}

/** Maps a URL of a sample shop to the image that it names, so that nothing is requested from it. */
export function resolveSampleImageUrl(url: string): string {
  return getSampleImageUri(SAMPLE_IMAGE_NAMES.find(name => url.includes(name)) ?? 'satchel');
}
