export const TOPIC_PICTOGRAMS = {
  homeRemedies: 'mortar',
  healthyLiving: 'equipment',
  seniors: 'shield',
  children: 'family',
  seasonal: 'calendar',
};
