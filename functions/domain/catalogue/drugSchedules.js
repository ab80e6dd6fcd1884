import { memoize } from '../common/memoize.js';

/** Ordered from the least to the most restricted. */
export const DRUG_SCHEDULES = ['none', 'H', 'H1', 'X', 'narcotic'];

const CONTROLLED_SALTS = {
  narcotic: `alfentanil cocaine codeine dextropropoxyphene diamorphine dihydrocodeine ethylmorphine
    fentanyl hydrocodone hydromorphone meperidine methadone morphine opium oxycodone oxymorphone
    pethidine remifentanil sufentanil`,
  X: `amobarbital amphetamine barbital cyclobarbital dexamphetamine dexmethylphenidate
    dextroamphetamine esketamine ethchlorvynol glutethimide ketamine lisdexamfetamine meprobamate
    methamphetamine methaqualone methylphenidate methylphenobarbital pentobarbital phencyclidine
    phenmetrazine secobarbital`,
  H1: `alprazolam balofloxacin buprenorphine capreomycin cefdinir cefditoren cefepime cefetamet
    cefixime cefoperazone cefotaxime cefpirome cefpodoxime ceftazidime ceftibuten ceftizoxime
    ceftriaxone chlordiazepoxide clofazimine cycloserine diazepam diphenoxylate doripenem ertapenem
    ethambutol ethionamide etizolam faropenem gemifloxacin imipenem isoniazid levofloxacin meropenem
    midazolam moxifloxacin nitrazepam oxytocin pentazocine prulifloxacin pyrazinamide rifabutin
    rifampicin sparfloxacin tapentadol thiacetazone tramadol zolpidem`,
  H: `clobazam clonazepam flurazepam lorazepam modafinil oxazepam phenobarbital phenobarbitone
    pregabalin zopiclone`,
};

const SCHEDULE_BY_SALT = new Map(
  Object.entries(CONTROLLED_SALTS).flatMap(([schedule, salts]) =>
    salts.split(/\s+/).map(salt => [salt, schedule])
  )
);

const getStricterSchedule = (first, second) =>
  DRUG_SCHEDULES.indexOf(first) >= DRUG_SCHEDULES.indexOf(second) ? first : second;

/** Matches whole words, so apomorphine is not morphine. */
const findMinimumSchedule = text =>
  text
    .toLowerCase()
    .split(/[^a-z]+/)
    .reduce(
      (schedule, word) => getStricterSchedule(schedule, SCHEDULE_BY_SALT.get(word) ?? 'none'),
      'none'
    );

const findCompositionSchedule = memoize(findMinimumSchedule);

/** Raises `drugSchedule` to that of the controlled salts in `name` and `composition`. */
export const resolveDrugSchedule = ({ name, composition, drugSchedule = 'none' }) =>
  [findMinimumSchedule(name), findCompositionSchedule(composition)].reduce(
    getStricterSchedule,
    drugSchedule
  );
