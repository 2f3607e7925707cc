import { type Locator, type Page, expect } from '@playwright/test';
import { type Point, pinch, pointIn, touch } from '@pindocket/dev/browser/touch';

export class LayoutPage {
  constructor(private readonly page: Page) {}

  get plan() {
    return this.page.getByRole('img', { name: /^Plan: / });
  }

  get ownPin() {
    return this.page.getByRole('img', { name: /^Pin of / });
  }

  pinOf = (itemId: string) => this.page.getByTestId('plan-viewer').getByLabel(`, ${itemId}`);

  /** From Details. */
  async open() {
    await this.page.getByRole('button', { name: /^Layout, / }).tap();
    await expect(this.plan).toBeVisible();
  }

  /** Where a spot of the plan, in fractions of it, now lies on the screen. */
  spot = (onPlan: Point) => pointIn(this.plan, onPlan);

  tipOf = (pin: Locator) => pointIn(pin, { x: 0.5, y: 1 });

  planWidth = async () => (await this.plan.boundingBox())?.width ?? 0;

  async longPress(onPlan: Point) {
    const dropped = this.page.getByText('Save to keep the pin here');
    await touch(this.page, [await this.spot(onPlan)], () => expect(dropped).toBeVisible());
  }

  pinchOpen = async (onPlan: Point) => pinch(this.page, await this.spot(onPlan), 50, 250);

  async save() {
    await this.page.getByRole('button', { name: 'Save', exact: true }).tap();
    await expect(this.page.getByText('Pin saved')).toBeVisible();
  }
}
