export const LANGUAGES = ['en', 'bn', 'hi'];

export const DEFAULT_LANGUAGE = 'en';
