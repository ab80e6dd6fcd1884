import { getRespellingCosts, getSingleEditCost, getSoundDistance } from './editCosts.js';
import { MIN_TYPO_WORD_LENGTH } from './parseQuery.js';
import { getConsonants, normalizeSpelling } from './phonetics.js';
import { isBrandKey } from './searchKeys.js';
import { isNumber } from './tokenize.js';

export const MAX_CANDIDATE_COUNT = 5;

/** A correction that scores this much below the best one is noise. */
const MAX_SCORE_GAP = 4.5;
const POPULARITY_WEIGHT = 0.5;
const MIN_SOUND_WORD_LENGTH = 4;
const MIN_PREFIX_SKELETON_LENGTH = 3;
const MIN_EDITABLE_SKELETON_LENGTH = 5;
const MAX_SOUND_DISTANCE_PER_LETTER = 0.6;
const SOUND_PREFIX_COST = 3;
const MIN_JOINED_WORD_LENGTH = 5;

const createCandidate = (term, matchType, cost) => ({
  ...term,
  matchType,
  score: POPULARITY_WEIGHT * Math.log(term.productCount) - cost,
});

/** Sorts by score, and keeps one candidate for a term that several shards hold. */
const sortCandidates = candidates => {
  const seenKeys = new Set();
  return candidates
    .sort((left, right) => right.score - left.score || left.text.length - right.text.length)
    .filter(({ key }) => !seenKeys.has(key) && seenKeys.add(key));
};

/** Returns `createCandidate` for each term to which `getCost(text)` gives a cost. */
const findCandidates = (shards, matchType, getCost) => {
  const candidates = [];
  shards.forEach(terms => {
    terms.forEach(term => {
      const cost = getCost(term.text);
      if (cost !== null) candidates.push(createCandidate(term, matchType, cost));
    });
  });
  return sortCandidates(candidates);
};

const dropUnlikely = candidates =>
  candidates.filter(({ score }) => score >= candidates[0].score - MAX_SCORE_GAP);

/** Returns the terms one edit or one respelling away from `typed`, best first. */
export const findEdits = (shards, typed) => {
  const respellingCosts = getRespellingCosts(typed);
  return findCandidates(
    shards,
    'correction',
    text => getSingleEditCost(typed, text) ?? respellingCosts.get(text) ?? null
  );
};

/**
 * Matches the consonant skeleton: equal, one edit away when it is long, or as the start of the
 * term's. Ranks the matches by their vowels.
 */
const findSoundAlikes = (shards, spelling) => {
  const sound = normalizeSpelling(spelling);
  const skeleton = getConsonants(sound);
  const allowsEdit = skeleton.length >= MIN_EDITABLE_SKELETON_LENGTH;
  const allowsPrefix = skeleton.length >= MIN_PREFIX_SKELETON_LENGTH;
  const maxDistance = Math.max(sound.length * MAX_SOUND_DISTANCE_PER_LETTER, 2);

  return findCandidates(shards, 'correction', text => {
    if (text.length < skeleton.length - 1) return null;
    const termSound = normalizeSpelling(text);
    const termSkeleton = getConsonants(termSound);
    const isWhole =
      termSkeleton === skeleton ||
      (allowsEdit && getSingleEditCost(skeleton, termSkeleton) !== null);
    if (!isWhole && !(allowsPrefix && termSkeleton.startsWith(skeleton))) return null;
    const distance = getSoundDistance(
      sound,
      isWhole ? termSound : termSound.slice(0, sound.length)
    );
    if (distance > maxDistance) return null;
    return isWhole ? distance : distance + SOUND_PREFIX_COST;
  });
};

/** Matches the first of two words that were typed without a space: "folicacid". */
const findJoinedWords = (shards, typed) =>
  findCandidates(shards, 'correction', text =>
    text.length >= MIN_JOINED_WORD_LENGTH && typed.startsWith(text)
      ? typed.length - text.length
      : null
  );

/** Tries each way to correct a word that no term starts with, and stops at the first result. */
const findCorrections = (shards, typed) => {
  const edits = findEdits(shards, typed);
  if (edits.length > 0 || typed.length < MIN_SOUND_WORD_LENGTH) return edits;
  const soundAlikes = findSoundAlikes(shards, typed);
  return soundAlikes.length > 0 ? soundAlikes : findJoinedWords(shards, typed);
};

/** Reserves the last position for a brand, which common salts would otherwise push out. */
const selectCompletions = completions => {
  const selected = completions.slice(0, MAX_CANDIDATE_COUNT);
  const bestBrand = completions.find(({ key }) => isBrandKey(key));
  return !bestBrand || selected.includes(bestBrand)
    ? selected
    : [...selected.slice(0, -1), bestBrand];
};

const rankTypedWord = (shards, typed) => {
  const matches = findCandidates(shards, 'prefix', text => (text.startsWith(typed) ? 0 : null));
  const exactMatches = matches
    .filter(({ text }) => text === typed)
    .map(candidate => ({ ...candidate, matchType: 'exact' }));
  const completions = selectCompletions(matches.filter(({ text }) => text !== typed));

  const canBeTypo = typed.length >= MIN_TYPO_WORD_LENGTH && !isNumber(typed);
  if (exactMatches.length > 0 || completions.length === MAX_CANDIDATE_COUNT || !canBeTypo) {
    return [...exactMatches, ...completions];
  }
  const corrections =
    completions.length > 0
      ? findEdits(shards, typed).filter(({ text }) => !text.startsWith(typed))
      : findCorrections(shards, typed);
  return [...completions, ...dropUnlikely(corrections)].slice(0, MAX_CANDIDATE_COUNT);
};

/** A transliteration gives the sound only, so even an equal spelling is a guess. */
const rankTransliteratedWord = (shards, spellings) => {
  const candidates = spellings.flatMap(spelling => findSoundAlikes(shards, spelling));
  return dropUnlikely(sortCandidates(candidates)).slice(0, MAX_CANDIDATE_COUNT);
};

/**
 * Returns the terms of `shards` (arrays of terms) that `word` may mean, best first, each with a
 * `matchType` of exact, prefix or correction. A word that is itself a term is never corrected.
 */
export const rankTerms = ({ spellings, isTransliterated }, shards) =>
  isTransliterated
    ? rankTransliteratedWord(shards, spellings)
    : rankTypedWord(shards, spellings[0]);
