/** In points, as the page is shown: after its crop and rotation. */
export interface PageSize {
  width: number;
  height: number;
}

/** In page coordinates: 0 to 1 from the top left of the page as it is shown. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PageText extends PageSize {
  /** Words in reading order, parted by one space, or by one newline at a line's end. */
  text: string;
  /** x, y, width and height of each word of `text` in turn, in page coordinates. */
  boxes: ArrayLike<number>;
}

export function wordsOf(page: Pick<PageText, 'text'>): string[] {
  return page.text ? page.text.split(/[ \n]/) : [];
}

export function wordBox({ boxes }: PageText, wordIndex: number): Box {
  const at = wordIndex * 4;
  return {
    x: boxes[at],
    y: boxes[at + 1],
    width: boxes[at + 2],
    height: boxes[at + 3],
  };
}
