export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Reads a tag such as "es-MX". The catalogue answers any other language in English. */
export const languageOf = (tag: string): Language => (/^es(-|$)/.test(tag) ? 'es' : 'en');
