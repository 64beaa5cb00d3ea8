/** What the chart engine draws, in points from the top left of its canvas. */
export type Scene = BarScene | LineScene | CellScene;

export interface PlotArea {
  left: number;
  top: number;
  width: number;
  baseline: number;
}

export interface BarShape {
  x: number;
  width: number;
  top: number;
  /** Where the part over the limit begins, or null when there is none. */
  cut: number | null;
  dimmed: boolean;
}

export interface BarScene {
  kind: 'bars';
  area: PlotArea;
  bars: BarShape[];
  /** An SVG path, measured from the left of the area. */
  limitPath: string;
}

export interface Point {
  x: number;
  y: number;
}

export interface LineScene {
  kind: 'line';
  area: PlotArea;
  line: Point[];
  dots: Point[];
  marker: Point | undefined;
  limitPath: string;
}

export interface CellShape {
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

export interface CellScene {
  kind: 'cells';
  radius: number;
  cells: CellShape[];
}
