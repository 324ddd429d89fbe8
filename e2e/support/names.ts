/** As long as a display name can be. */
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
export const ARABIC_NAME = 'ليلى عبد الرحمن';
/** Its first word is too long for a sentence or a button. */
export const LONG_WORD_NAME = 'Wolfeschlegelsteinhausenbergerdorff Sr.';
