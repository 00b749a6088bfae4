type Block = [x: number, y: number, width: number, height: number, radius?: number];

function repeat(count: number, step: number, blocks: Block[]): Block[] {
  return Array.from({ length: count }, (_, index) =>
    blocks.map(([x, y, ...rest]): Block => [x, y + index * step, ...rest]),
  ).flat();
}

function rows(width: number): Block[] {
  return repeat(6, 72, [
    [16, 12, 48, 48, 24],
    [76, 18, width * 0.5, 14],
    [76, 42, width * 0.3, 12],
  ]);
}

function grid(width: number): Block[] {
  const side = (width - 44) / 2;
  const tile = (x: number): Block[] => [
    [x, 12, side, side, 12],
    [x, side + 22, side * 0.45, 16],
    [x, side + 46, side * 0.85, 12],
  ];
  return repeat(3, side + 76, [...tile(16), ...tile(side + 28)]);
}

function card(width: number): Block[] {
  return repeat(3, 164, [
    [16, 16, 40, 40, 20],
    [68, 20, width * 0.4, 14],
    [68, 42, width * 0.2, 10],
    [16, 74, width - 32, 14],
    [16, 98, width - 32, 14],
    [16, 122, width * 0.55, 14],
  ]);
}

function detail(width: number): Block[] {
  return [
    [0, 0, width, width, 0],
    [16, width + 20, width * 0.7, 22],
    [16, width + 54, width * 0.3, 22],
    [16, width + 96, 48, 48, 24],
    [76, width + 113, width * 0.4, 14],
  ];
}

export const skeletonShapes = { rows, grid, card, detail };
export type SkeletonShape = keyof typeof skeletonShapes;
