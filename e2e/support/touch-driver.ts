import type { CDPSession, Locator, Page } from '@playwright/test';

const DEFAULT_STEP_COUNT = 12;

export interface Point {
  readonly x: number;
  readonly y: number;
}

interface TwoFingerGesture {
  readonly center: Point;
  /** The distance in pixels between the fingers at the start. */
  readonly startDistance?: number;
  readonly scale?: number;
  /** Clockwise. */
  readonly rotationDegrees?: number;
}

/** The point at the given fractions of the element's width and height; by default its centre. */
export async function getPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} has no bounding box`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Sends real touch events through the DevTools protocol, one for each animation frame. */
export class TouchDriver {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Each frame lists the position of every finger. All fingers lift after the last frame. */
  async performGesture(frames: readonly (readonly Point[])[]): Promise<void> {
    let fingerCount = 0;
    for (const points of frames) {
      await this.dispatchTouches(points.length > fingerCount ? 'touchStart' : 'touchMove', points);
      fingerCount = points.length;
    }
    await this.dispatchTouches('touchEnd', []);
  }

  async drawPath(points: readonly Point[]): Promise<void> {
    await this.performGesture(points.map((point) => [point]));
  }

  async drag(start: Point, end: Point, stepCount = DEFAULT_STEP_COUNT): Promise<void> {
    await this.drawPath(
      createFractions(stepCount).map((fraction) => ({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    );
  }

  async swipe(locator: Locator, direction: 'left' | 'right'): Promise<void> {
    const [leftPoint, rightPoint] = [await getPoint(locator, 0.1), await getPoint(locator, 0.9)];
    if (direction === 'left') await this.drag(rightPoint, leftPoint);
    else await this.drag(leftPoint, rightPoint);
  }

  /** Pinches and twists around `center`. The fingers start on a horizontal line. */
  async pinch(gesture: TwoFingerGesture, stepCount = DEFAULT_STEP_COUNT): Promise<void> {
    const { center, startDistance = 80, scale = 1, rotationDegrees = 0 } = gesture;
    const frames = createFractions(stepCount).map((fraction) => {
      const radius = (startDistance / 2) * (1 + (scale - 1) * fraction);
      const angleRadians = (rotationDegrees * fraction * Math.PI) / 180;
      return [-radius, radius].map((offset) => ({
        x: center.x + offset * Math.cos(angleRadians),
        y: center.y + offset * Math.sin(angleRadians),
      }));
    });
    await this.performGesture(frames);
  }

  private async dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: readonly Point[],
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

function createFractions(stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => stepIndex / stepCount);
}
