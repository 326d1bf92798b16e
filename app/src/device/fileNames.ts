/** A name made from a race's title must not be read as a path. */
export const safeFileName = (name: string) =>
  name.replace(/[\\/:*?"<>|%#\s]+/g, '-');

export const pngFileName = (name: string) =>
  `${name.replace(/\.png$/i, '')}.png`;
