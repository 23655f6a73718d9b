// The published types are those of version 2, which Jest cannot load.
declare module "lineclip" {
  type Position = [number, number];
  type Box = [number, number, number, number];
  export function polyline(points: Position[], box: Box): Position[][];
  export function polygon(points: Position[], box: Box): Position[];
}
