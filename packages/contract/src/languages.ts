/** The languages in which a client can request mail and documents. */
export const LANGUAGES = ['en', 'cs', 'de'] as const;
