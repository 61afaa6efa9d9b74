export const SAMPLE_IMAGE_URLS = {
  cabinCrew: new URL('./cabinCrew.svg', import.meta.url).href,
  captain: new URL('./captain.svg', import.meta.url).href,
  firstOfficer: new URL('./firstOfficer.svg', import.meta.url).href,
  logo: new URL('./logo.svg', import.meta.url).href,
};

/** Resolves to the URI of a temporary PNG, since the picker and the camera deliver no SVG. */
export async function renderSampleImage(svgUrl: string): Promise<string> {
  const image = new Image();
  image.src = svgUrl;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob());
}
