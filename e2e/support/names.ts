/** As long as a display name can be. */
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
export const ARABIC_NAME = 'ليلى عبد الرحمن';
