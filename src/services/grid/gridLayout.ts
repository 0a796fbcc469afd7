import clamp from 'lodash/clamp';
import sortedLastIndex from 'lodash/sortedLastIndex';

export type CellKind = 'card' | 'tile';

/** A run of consecutive list items. Sections cover the list in order. */
export interface GridSection {
  cellKind: CellKind;
  itemCount: number;
  /** Identifies the section across layouts. */
  title: string;
  detail?: string;
}

export interface CellMetrics {
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
  /** `cellHeight` plus the gap below the row. */
  rowHeight: number;
}

export interface GridMetrics extends Record<CellKind, CellMetrics> {
  titleHeight: number;
}

export interface GridRow {
  kind: CellKind | 'title';
  section: GridSection;
  offset: number;
  height: number;
  /** A title row has the index of its section's first item. */
  firstIndex: number;
  itemCount: number;
}

export interface GridLayout {
  rowCount: number;
  height: number;
  getRow: (rowIndex: number) => GridRow;
  getRowAtOffset: (offset: number) => GridRow;
  getRowOfItem: (itemIndex: number) => GridRow;
  /** Returns the index of the first item of the section with that title. */
  findSectionStart: (title: string) => number | undefined;
}

/** A title, or a section's cells: rows of equal height. */
interface RowBlock {
  kind: GridRow['kind'];
  section: GridSection;
  offset: number;
  firstRowIndex: number;
  firstIndex: number;
  rowCount: number;
  rowHeight: number;
  columnCount: number;
}

/**
 * Computes rows on demand, so the cost depends on the number of sections, not items. At least one
 * section must have items. The first row starts at `headerHeight`.
 */
export function createGridLayout(
  sections: GridSection[],
  metrics: GridMetrics,
  headerHeight = 0,
): GridLayout {
  const blocks: RowBlock[] = [];
  const cursor = { offset: headerHeight, firstRowIndex: 0, firstIndex: 0 };

  function appendBlock(block: Omit<RowBlock, keyof typeof cursor>): void {
    blocks.push({ ...block, ...cursor });
    cursor.offset += block.rowCount * block.rowHeight;
    cursor.firstRowIndex += block.rowCount;
  }

  for (const section of sections.filter(({ itemCount }) => itemCount > 0)) {
    appendBlock({
      kind: 'title',
      section,
      rowCount: 1,
      rowHeight: metrics.titleHeight,
      columnCount: 0,
    });
    const { columnCount, rowHeight } = metrics[section.cellKind];
    const rowCount = Math.ceil(section.itemCount / columnCount);
    appendBlock({ kind: section.cellKind, section, rowCount, rowHeight, columnCount });
    cursor.firstIndex += section.itemCount;
  }

  const findBlockByRow = createBlockSearch(blocks, 'firstRowIndex');
  const findBlockByOffset = createBlockSearch(blocks, 'offset');
  const findBlockByItem = createBlockSearch(blocks, 'firstIndex');

  return {
    rowCount: cursor.firstRowIndex,
    height: cursor.offset,
    getRow(rowIndex) {
      const block = findBlockByRow(rowIndex);
      return getBlockRow(block, rowIndex - block.firstRowIndex);
    },
    getRowAtOffset(offset) {
      const block = findBlockByOffset(offset);
      return getBlockRow(block, Math.floor((offset - block.offset) / block.rowHeight));
    },
    getRowOfItem(itemIndex) {
      const block = findBlockByItem(itemIndex);
      return getBlockRow(block, Math.floor((itemIndex - block.firstIndex) / block.columnCount));
    },
    findSectionStart: title => blocks.find(block => block.section.title === title)?.firstIndex,
  };
}

/** Returns a binary search for the last block whose `property` is at most the given value. */
function createBlockSearch(
  blocks: RowBlock[],
  property: 'offset' | 'firstRowIndex' | 'firstIndex',
): (value: number) => RowBlock {
  const starts = blocks.map(block => block[property]);
  return value => {
    const block = blocks[Math.max(0, sortedLastIndex(starts, value) - 1)];
    if (!block) {
      throw new RangeError(`no row at ${property} ${value}: the layout is empty`);
    }
    return block;
  };
}

function getBlockRow(block: RowBlock, unclampedRowIndex: number): GridRow {
  const { kind, section, columnCount, rowHeight } = block;
  const rowIndex = clamp(unclampedRowIndex, 0, block.rowCount - 1);
  return {
    kind,
    section,
    offset: block.offset + rowIndex * rowHeight,
    height: rowHeight,
    firstIndex: block.firstIndex + rowIndex * columnCount,
    itemCount: Math.min(columnCount, section.itemCount - rowIndex * columnCount),
  };
}
