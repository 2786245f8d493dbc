/** As long as a name can be, with words that do not fit on one line. */
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley '.repeat(3).slice(0, 100);
