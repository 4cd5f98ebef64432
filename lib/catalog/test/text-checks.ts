export const DOSE = /\d\s*(mg|mcg|ml|iu|tablets?|drops?|teaspoons?)\b/i;

/** Each value that has already appeared earlier in the list. */
export const repeated = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);

/** Vosotros forms, and words that only Spain uses in this sense. */
export const SPAIN_ONLY =
  /(?<!\p{L})(vosotr[oa]s|vuestr[oa]s?|os|daros|\p{L}+[áé]is|jugad|salid|caminad|descansad|pienso|acl[aá]ra(l[aeo]s?)|coger?)(?!\p{L})/iu;
