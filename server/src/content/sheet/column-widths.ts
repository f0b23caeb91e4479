// Excel measures a column in characters. These values fit as many in the grid's larger type.
const POINTS_PER_CHARACTER = 9;
const PADDING_POINTS = 20;

export function convertCharactersToPoints(characterCount: number): number {
  return Math.round(characterCount * POINTS_PER_CHARACTER + PADDING_POINTS);
}

export function convertPointsToCharacters(points: number): number {
  return (points - PADDING_POINTS) / POINTS_PER_CHARACTER;
}
