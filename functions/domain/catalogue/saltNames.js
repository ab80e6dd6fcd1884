/** Other names and spellings of a salt, in the form that `simplifyName` returns. */
const SYNONYMS = new Map(
  Object.entries({
    acetaminophen: 'paracetamol',
    'acetylsalicylic acid': 'aspirin',
    acyclovir: 'aciclovir',
    albuterol: 'salbutamol',
    amoxycillin: 'amoxicillin',
    'ascorbic acid': 'vitamin c',
    beclomethasone: 'beclometasone',
    cetrizine: 'cetirizine',
    chlorthalidone: 'chlortalidone',
    cholecalciferol: 'vitamin d3',
    clavulanate: 'clavulanic acid',
    'clavulanate potassium': 'clavulanic acid',
    cyclosporine: 'ciclosporin',
    frusemide: 'furosemide',
    glyburide: 'glibenclamide',
    guaiphenesin: 'guaifenesin',
    levocetrizine: 'levocetirizine',
    levothyroxine: 'thyroxine',
    lignocaine: 'lidocaine',
    mecobalamin: 'methylcobalamin',
    nph: 'insulin isophane',
    phenobarbitone: 'phenobarbital',
    'potassium clavulanate': 'clavulanic acid',
    rifampin: 'rifampicin',
    'soluble insulin': 'human insulin',
    torsemide: 'torasemide',
    ursodiol: 'ursodeoxycholic acid',
  })
);

/** Pharmacopoeia marks, and suffixes that price lists omit at will. Other salt forms are kept. */
const OPTIONAL_WORDS = /\b(?:i\.?p|b\.?p|u\.?s\.?p|hcl|hydrochloride|trihydrate)\b/g;

const simplifyName = name =>
  name
    .replace(OPTIONAL_WORDS, ' ')
    .replace(/sulph/g, 'sulf')
    .replace(/\bceph/g, 'cef')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

/**
 * Returns the canonical name of the salt in lower-case `text`. Returns null when `text` names no
 * salt or several: "paracetamol/acetaminophen" is one salt, and "amlodipine/atenolol" is two.
 */
export const normalizeSaltName = text => {
  const names = text
    .split(/[/+,;&]|\b(?:and|with)\b/)
    .map(simplifyName)
    .filter(Boolean)
    .map(name => SYNONYMS.get(name) ?? name);
  return new Set(names).size === 1 ? names[0] : null;
};
