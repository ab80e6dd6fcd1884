const FRACTION_SYMBOLS = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Returns the amount and unit of a prescription item, such as "½ tablet" or "5 ml". */
export const formatDose = ({ doseAmount, doseUnit }, t) =>
  t(`prescriptions:doses.${doseUnit}`, {
    amount: (doseUnit === 'tablet' && FRACTION_SYMBOLS[doseAmount]) || doseAmount,
    count: Math.ceil(doseAmount),
  });
