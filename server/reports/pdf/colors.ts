/** The app's light colours, so that a chart on paper looks like the one on screen. */
export const COLORS = {
  brand: '#176B87',
  band: '#DCFCE7',
  bandEdge: '#15803D',
  flagged: '#B45309',
};
