// The same drawing as assets/logo.svg, on a 100 x 100 canvas: change both together.
export const MARK = {
  drop: 'M58 4.5C61 3 63.5 4.5 64 8C67 28 89 37 89 60C89 82 72 96 49 96C27 96 11 83 11 63C11 38 35 16 58 4.5Z',
  farHill: 'M11 63C18 60 24 53 33 53C45 53 52 67 72 72L49 96C27 96 11 83 11 63Z',
  nearHill:
    'M87.9 69.3C83.8 85.9 68.5 96 49 96C36.9 96 26.6 92.1 19.8 85.2C42 84 53 66 71 66C78 66 83 67.5 87.9 69.3Z',
  sun: { cx: 62, cy: 48, r: 9.5 },
  glint: 'M26 43C31 33 39 25 48 19',
};

// The mark keeps its own colours in both schemes.
export const AMBER = {
  light: '#FFD772',
  body: '#F0A22A',
  deep: '#D2770F',
  core: '#9C4A08',
  shine: '#FFF6DC',
};
