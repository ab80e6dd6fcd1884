/** A cost is roughly the negative natural logarithm of how likely the typo is. */
const COMMON_EDIT_COST = 2;
const SOUND_ALIKE_COST = 2.5;
const ADJACENT_KEY_COST = 3;
const OTHER_EDIT_COST = 5.5;

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const SOUND_ALIKE_GROUPS = ['aeiou', 'iy', 'ckq', 'csz', 'xz', 'jz', 'gj', 'bvw'];
const RESPELLINGS = [
  ['ph', 'f'],
  ['ks', 'x'],
  ['cs', 'x'],
  ['ee', 'i'],
  ['oo', 'u'],
].flatMap(([left, right]) => [
  [left, right],
  [right, left],
]);

const KEY_POSITIONS = new Map(
  KEYBOARD_ROWS.flatMap((keys, row) => [...keys].map((key, index) => [key, [row, index + row / 2]]))
);

const areKeysAdjacent = (left, right) => {
  if (!KEY_POSITIONS.has(left) || !KEY_POSITIONS.has(right)) return false;
  const [leftRow, leftColumn] = KEY_POSITIONS.get(left);
  const [rightRow, rightColumn] = KEY_POSITIONS.get(right);
  return Math.abs(leftRow - rightRow) <= 1 && Math.abs(leftColumn - rightColumn) <= 1;
};

const getSubstitutionCost = (typed, intended) => {
  if (SOUND_ALIKE_GROUPS.some(group => group.includes(typed) && group.includes(intended))) {
    return SOUND_ALIKE_COST;
  }
  return areKeysAdjacent(typed, intended) ? ADJACENT_KEY_COST : OTHER_EDIT_COST;
};

const haveEqualEndings = (left, leftIndex, right, rightIndex) => {
  const length = left.length - leftIndex;
  if (length !== right.length - rightIndex) return false;
  for (let offset = 0; offset < length; offset += 1) {
    if (left[leftIndex + offset] !== right[rightIndex + offset]) return false;
  }
  return true;
};

/** Returns the cost of the one edit that turns `intended` into `typed`, or null without one. */
export const getSingleEditCost = (typed, intended) => {
  const lengthChange = typed.length - intended.length;
  if (lengthChange > 1 || lengthChange < -1 || typed === intended) return null;

  let index = 0;
  while (typed[index] === intended[index]) index += 1;

  if (lengthChange < 0) {
    return haveEqualEndings(typed, index, intended, index + 1) ? COMMON_EDIT_COST : null;
  }
  if (lengthChange > 0) {
    if (!haveEqualEndings(typed, index + 1, intended, index)) return null;
    return typed[index] === typed[index - 1] ? COMMON_EDIT_COST : OTHER_EDIT_COST;
  }
  if (haveEqualEndings(typed, index + 1, intended, index + 1)) {
    return getSubstitutionCost(typed[index], intended[index]);
  }
  const isTransposed = typed[index] === intended[index + 1] && typed[index + 1] === intended[index];
  return isTransposed && haveEqualEndings(typed, index + 2, intended, index + 2)
    ? COMMON_EDIT_COST
    : null;
};

/** Returns a Map to the cost of each spelling of `typed` with one sound written another way. */
export const getRespellingCosts = typed => {
  const costs = new Map();
  RESPELLINGS.forEach(([from, to]) => {
    for (let index = typed.indexOf(from); index >= 0; index = typed.indexOf(from, index + 1)) {
      costs.set(typed.slice(0, index) + to + typed.slice(index + from.length), SOUND_ALIKE_COST);
    }
  });
  return costs;
};

const isVowel = letter => 'aeiou'.includes(letter);
const getLetterCost = letter => (isVowel(letter) ? 1 : 3);

/** Returns a Levenshtein distance in which a vowel costs 1 and a consonant 3. */
export const getSoundDistance = (left, right) => {
  let previousRow = [0];
  [...right].forEach((letter, index) =>
    previousRow.push(previousRow[index] + getLetterCost(letter))
  );

  for (const leftLetter of left) {
    const row = [previousRow[0] + getLetterCost(leftLetter)];
    for (let index = 0; index < right.length; index += 1) {
      const [leftCost, rightCost] = [getLetterCost(leftLetter), getLetterCost(right[index])];
      const substitutionCost = leftLetter === right[index] ? 0 : Math.max(leftCost, rightCost);
      row.push(
        Math.min(
          previousRow[index] + substitutionCost,
          previousRow[index + 1] + leftCost,
          row[index] + rightCost
        )
      );
    }
    previousRow = row;
  }
  return previousRow[right.length];
};
