import { createHash } from 'node:crypto';

/** Returns a pseudorandom source whose sequence depends only on `seed`. */
export const createRandom = seed => {
  let drawCount = 0;
  const drawFraction = () => {
    drawCount += 1;
    return createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  };
  const drawInteger = (minimum, maximum) =>
    minimum + Math.floor(drawFraction() * (maximum - minimum + 1));

  return { drawFraction, drawInteger, drawItem: items => items[drawInteger(0, items.length - 1)] };
};
