/** Go to the previous and to the next page. The first and the last page each lack one. */
export interface PageSteps {
  onPrevious?(): void;
  onNext?(): void;
}

/** A swipe turns the page from this length. */
export const TURN_FROM = 50;
