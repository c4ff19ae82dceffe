/** `wave` is free text, which is typed or imported as either "2" or "Wave 2". */
export const formatWave = (wave: string) => `Wave ${wave.replace(/^wave\s+/i, '')}`;
