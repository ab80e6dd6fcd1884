/** Trims a cell. Control characters, such as a line break or a padding NUL, become spaces. */
export const cleanCell = text => text.replace(/\p{Cc}/gu, ' ').trim();
