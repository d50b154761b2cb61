const PAGE_BITS = 16;
const PAGE_SIZE = 1 << PAGE_BITS;

type Page = Float64Array | Int32Array;

/** A list of numbers in typed pages, so that growing it copies nothing. */
export class NumberColumn {
  length = 0;
  private readonly pages: Page[] = [];
  private readonly Page: new (size: number) => Page;

  constructor(Page: new (size: number) => Page) {
    this.Page = Page;
  }

  push(value: number): void {
    const page = (this.pages[this.length >>> PAGE_BITS] ??= new this.Page(
      PAGE_SIZE,
    ));
    page[this.length++ % PAGE_SIZE] = value;
  }

  at(index: number): number {
    return this.pages[index >>> PAGE_BITS]?.[index % PAGE_SIZE] ?? NaN;
  }

  /** Where a value is in an ascending column, or -1. */
  search(value: number): number {
    let low = 0;
    let high = this.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const found = this.at(middle);
      if (found === value) return middle;
      if (found < value) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }
}
