import type {Page, PageQuery} from '@keelmark/core';

type Comparator<Row> = (left: Row, right: Row) => number;

/** Null sorts after every value, as in PostgreSQL. */
export function compareAscending<Row>(getKey: (row: Row) => string | null): Comparator<Row> {
  return (leftRow, rightRow) => {
    const left = getKey(leftRow);
    const right = getKey(rightRow);
    return left === null || right === null
      ? Number(left === null) - Number(right === null)
      : left.localeCompare(right, 'en');
  };
}

export function compareDescending<Row>(getKey: (row: Row) => string | null): Comparator<Row> {
  return (left, right) => compareAscending(getKey)(right, left);
}

export function sortRows<Row>(rows: Row[], ...comparators: Comparator<Row>[]): Row[] {
  return rows.toSorted(
    (left, right) =>
      comparators.map(compare => compare(left, right)).find(order => order !== 0) ?? 0,
  );
}

/** The cursor is the index of the page's first row. */
export function getPage<Row>(rows: Row[], {cursor, limit}: PageQuery): Page<Row> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return {items: rows.slice(start, end), nextCursor: end < rows.length ? String(end) : null};
}
