// Path data for the shapes that the drawings share.

export const box = (x: number, y: number, width: number, height: number, radius: number) => {
  const corner = `A${radius} ${radius} 0 0 1`;
  const [endX, endY] = [x + width, y + height];
  return (
    `M${x + radius} ${y}H${endX - radius}${corner} ${endX} ${y + radius}` +
    `V${endY - radius}${corner} ${endX - radius} ${endY}` +
    `H${x + radius}${corner} ${x} ${endY - radius}` +
    `V${y + radius}${corner} ${x + radius} ${y}Z`
  );
};

export const disc = (x: number, y: number, radius: number) => {
  const half = `A${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${half} ${x + radius} ${y}${half} ${x - radius} ${y}Z`;
};

export const sparkle = (x: number, y: number) => `M${x - 3.5} ${y}h7m-3.5 -3.5v7`;

export const tick = (x: number, y: number) => `M${x - 6.5} ${y + 0.5}l4.5 4.5l8.5 -9.5`;

/** 28 x 22, from its top corner. */
export const smallFolder = (x: number, y: number) =>
  `M${x} ${y + 4}q0 -4 4 -4h6l4 4h10q4 0 4 4v10q0 4 -4 4h-20q-4 0 -4 -4Z`;

export const WASH = {
  pebble: 'M92 8C124 9 148 38 146 70C144 104 112 121 76 120C40 119 13 103 14 73C15 42 56 7 92 8Z',
  leaning: 'M60 9C94 4 144 30 147 68C150 102 120 121 86 120C48 119 17 98 14 62C12 34 32 13 60 9Z',
  bean: 'M104 10C134 12 150 42 145 72C140 106 108 122 68 119C34 116 10 96 13 66C15 42 34 32 54 24C70 17 84 9 104 10Z',
};
