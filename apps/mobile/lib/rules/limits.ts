export const MAX_PETS = 20;
export const MAX_AGE_YEARS = 30;
export const WEIGHT_KG = { min: 0.1, max: 120 };
export const REPEAT_EVERY = { min: 1, max: 365 };
export const MAX_LENGTH = { name: 40, title: 60, caption: 500, notes: 2000 };
