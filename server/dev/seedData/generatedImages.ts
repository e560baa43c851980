import sharp from 'sharp';

type Color = [red: number, green: number, blue: number];

const width = 960;
const height = 720;

function mixColors(first: Color, second: Color, ratio: number): Color {
  const mixChannel = (index: 0 | 1 | 2) =>
    first[index] + (second[index] - first[index]) * ratio;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** Pixels are computed directly because the server blocks sharp's SVG decoder. Coordinates are in image heights. */
function renderImage(
  getPixelColor: (x: number, y: number) => Color,
): Promise<Buffer> {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    pixels.set(
      getPixelColor(
        (index % width) / height,
        Math.floor(index / width) / height,
      ),
      index * 3,
    );
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .blur(0.8)
    .jpeg()
    .toBuffer();
}

/** A figure in a corridor, as a door camera sees it. */
export function generateVisitorImage(seed: number): Promise<Buffer> {
  const centerX = 0.66 + 0.12 * Math.sin(seed * 2.4);
  const coatColor = mixColors([58, 84, 122], [168, 96, 64], (seed * 0.37) % 1);
  return renderImage((x, y) => {
    const headDistance = Math.hypot(x - centerX, (y - 0.42) * 0.88);
    if (headDistance < 0.15) {
      return y < 0.35 + 0.2 * Math.abs(x - centerX)
        ? [48, 42, 40]
        : [226, 190, 162];
    }
    if (Math.hypot((x - centerX) * 1.25, y - 1.04) < 0.45) {
      return coatColor;
    }
    const isDoor = x > 0.08 && x < 0.34 && y > 0.14;
    return mixColors(
      isDoor ? [138, 144, 150] : [222, 220, 212],
      [112, 114, 116],
      y * 0.6,
    );
  });
}

/** Mountain ridges under a sky whose colour depends on seed. */
export function generateLandscapeImage(seed: number): Promise<Buffer> {
  const horizonColor = mixColors(
    [255, 196, 140],
    [208, 232, 244],
    (seed * 0.45) % 1,
  );
  return renderImage((x, y) => {
    const ridgeIndex = [3, 2, 1].find(
      index =>
        y >
        0.42 +
          index * 0.13 +
          0.05 * Math.sin(x * (3 + index) + seed + index * 2),
    );
    if (ridgeIndex) {
      return mixColors(horizonColor, [30, 62, 70], 0.25 + ridgeIndex * 0.22);
    }
    const isSun = Math.hypot(x - 0.35 - (seed % 3) * 0.3, y - 0.36) < 0.07;
    return isSun
      ? [255, 248, 226]
      : mixColors([104, 146, 198], horizonColor, Math.min(1, y * 1.8));
  });
}
