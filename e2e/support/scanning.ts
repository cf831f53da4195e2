import type { Phone } from './Phone';

/** `sampleName` is a key of SAMPLE_IMAGES. */
export async function pointCamera(phone: Phone, sampleName: string) {
  await phone.selectOption('Sample in view', sampleName);
}

export async function scanSample(phone: Phone, sampleName: string) {
  await pointCamera(phone, sampleName);
  await phone.pressButton('Take photo');
  await phone.pressButton('Use photo');
}

/** Drags a crop corner, such as "top left", by fractions of the current selection's size. */
export async function dragCropCorner(
  { page }: Phone,
  cornerName: string,
  deltaX: number,
  deltaY: number,
) {
  const findBox = (name) => page.getByRole('slider', { name: `Crop ${name} corner` }).boundingBox();
  const topLeft = await findBox('top left');
  const bottomRight = await findBox('bottom right');
  const { x, y, width, height } = await findBox(cornerName);
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(
    x + width / 2 + deltaX * (bottomRight.x - topLeft.x),
    y + height / 2 + deltaY * (bottomRight.y - topLeft.y),
    { steps: 30 },
  );
  await page.mouse.up();
}
