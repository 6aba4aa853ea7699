export interface Position {
  row: number
  column: number
}

/** Where a key moves the cursor in a grid whose last cell is `last`, or undefined for any other key. */
export function positionAfter(
  key: string,
  { row, column }: Position,
  last: Position,
): Position | undefined {
  const moves: Partial<Record<string, Position>> = {
    ArrowUp: { row: Math.max(row - 1, 0), column },
    ArrowDown: { row: Math.min(row + 1, last.row), column },
    ArrowLeft: { row, column: Math.max(column - 1, 0) },
    ArrowRight: { row, column: Math.min(column + 1, last.column) },
    Home: { row, column: 0 },
    End: { row, column: last.column },
  }
  return moves[key]
}
