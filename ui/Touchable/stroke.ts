export interface Point {
  x: number;
  y: number;
}

/** A tap may slip by less than this. */
export const TAP_SLOP = 11;
/** A drag sets off at most this far sideways for each point up or down: about 22°. */
export const SLANT = 0.4;
/** A thumb drifts while it drags. Only further than this, and further than it went up or down, has it swiped. */
export const DRIFT = 80;
/** Nobody aims a drag that is this long, and this fast in points per millisecond. */
export const FLICK = { distance: 110, speed: 1.5 };

/**
 * Tells what a touch means on something that is dragged up and down. A `deliberate` one, such as a mouse's or one that
 * began with a hold, is never a swipe.
 */
export class Stroke {
  kind: 'tap' | 'drag' | 'swipe' = 'tap';
  /** How far it is from its origin. */
  x = 0;
  y = 0;
  deliberate = false;
  private readonly beganAt = Date.now();

  constructor(readonly origin: Point) {}

  moveTo(point: Point): void {
    this.x = point.x - this.origin.x;
    this.y = point.y - this.origin.y;
    const [across, along] = [Math.abs(this.x), Math.abs(this.y)];
    if (this.kind === 'tap' && Math.hypot(across, along) < TAP_SLOP) return;
    const mostAcross = this.kind === 'drag' ? Math.max(DRIFT, along) : along * SLANT;
    this.kind = this.deliberate || across <= mostAcross ? 'drag' : 'swipe';
  }

  /** Call as the finger lifts. */
  end(): void {
    const distance = Math.abs(this.y);
    const isFlick = distance >= FLICK.distance && distance >= FLICK.speed * (Date.now() - this.beganAt);
    if (isFlick && !this.deliberate) this.kind = 'swipe';
  }
}
