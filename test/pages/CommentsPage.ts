import { type Page, expect } from '@playwright/test';

export class CommentsPage {
  constructor(readonly page: Page) {}

  get box() {
    return this.page.getByRole('textbox', { name: 'Write a comment' });
  }

  get sendButton() {
    return this.page.getByRole('button', { name: 'Send', exact: true });
  }

  /** From Details. */
  open = () => this.page.getByRole('button', { name: /^Comments, / }).click();

  bubble = (text: string) => this.page.getByRole('article').filter({ hasText: text });

  async post(text: string) {
    await this.box.fill(text);
    await this.sendButton.click();
    await expect(this.box).toBeEmpty();
  }

  /** From the top of the screen down, which is not the order in the document. */
  thread = () =>
    this.page
      .getByRole('article')
      .evaluateAll((bubbles) =>
        bubbles
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((bubble) => bubble.textContent),
      );
}
