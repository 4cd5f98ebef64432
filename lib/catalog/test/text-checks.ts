export const DOSE = /\d\s*(mg|mcg|ml|iu|tablets?|drops?|teaspoons?)\b/i;

/** Each value that has already appeared earlier in the list. */
export const repeated = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);
