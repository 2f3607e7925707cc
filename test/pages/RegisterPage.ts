import type { Page } from '@playwright/test';

export class RegisterPage {
  constructor(private readonly page: Page) {}

  get heading() {
    return this.page.getByRole('heading', { name: 'Register this device' });
  }

  get error() {
    return this.page.getByRole('alert');
  }

  field(name: 'Domain ID' | 'User ID' | 'Registration code') {
    return this.page.getByRole('textbox', { name });
  }

  submit() {
    return this.page.getByRole('button', { name: 'Register', exact: true }).click();
  }

  async register(domainId: string, userId: string, code: string) {
    await this.field('Domain ID').fill(domainId);
    await this.field('User ID').fill(userId);
    await this.field('Registration code').fill(code);
    await this.submit();
  }
}
