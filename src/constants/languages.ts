export const LANGUAGES = ['en', 'es', 'ja', 'ko', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];
