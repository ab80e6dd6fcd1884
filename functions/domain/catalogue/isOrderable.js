/** Returns whether `product` may be sold at all. The caller checks stock against its quantity. */
export const isOrderable = ({ active, drugSchedule }) =>
  active && drugSchedule !== 'X' && drugSchedule !== 'narcotic';
