/** For tags such as "es" and "es-MX". The catalogue answers any other language in English. */
export const isSpanish = (language: string) => /^es(-|$)/.test(language);
