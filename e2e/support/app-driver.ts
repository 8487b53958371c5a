import { expect, type Page, test as base } from '@playwright/test';

import type { Post } from '@/features/posts/post.model';

import { createPost, SETTINGS } from './sample-posts';

interface LaunchOptions {
  billing?: string;
  posts?: Post[];
  /** Stored state by slice name. The default has finished onboarding. */
  slices?: Record<string, object>;
}

/** redux-persist's format: a JSON object whose values are JSON strings. */
function serializeSlice(state: object) {
  const fields = Object.entries({ ...state, _persist: { version: 1 } });
  return JSON.stringify(
    Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)])),
  );
}

export class AppDriver {
  readonly page: Page;
  readonly consoleErrors: string[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  async openRoute(
    path: string,
    { billing = 'subscribed', posts = [], slices }: LaunchOptions = {},
  ) {
    const states = { preferences: { onboardingDone: true, defaultSettings: SETTINGS }, ...slices };
    const rows = [
      ...Object.entries(states).map(([name, state]) => [name, serializeSlice(state)]),
      ...posts.map((post) => [`post:${post.id}`, JSON.stringify({ schemaVersion: 1, post })]),
    ];
    await this.page.addInitScript((initialRows) => {
      // Session storage survives a reload, after which the app must find its own rows.
      if (!sessionStorage.getItem('isSeeded')) {
        sessionStorage.setItem('isSeeded', 'true');
        initialRows.forEach(([key, value]) => localStorage.setItem(`utterpost:${key}`, value));
      }
    }, rows);
    await this.page.goto(`${path}?billing=${billing}`);
  }

  async openPost(fields: Partial<Post> = {}, options: LaunchOptions = {}) {
    const post = createPost(fields);
    await this.openRoute(`/posts/${post.id}`, { ...options, posts: [post] });
    await expect(this.getPostText()).toBeVisible();
  }

  /** The last match is in the sheet, when one is open. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getPostText() {
    return this.page.getByTestId('post-text').filter({ visible: true });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async startRecording() {
    await this.tapButton('Tap to record');
    await expect(this.page.getByRole('timer')).toHaveText(/^0:(0[2-9]|[1-5])/);
  }

  async recordIdea() {
    await this.startRecording();
    await this.tapButton('Stop');
    await this.expectText('Got it.');
  }

  /** Leaves the mouse button down. */
  async dragRowLeft(name: RegExp) {
    await this.getButton(name).hover();
    const box = await this.getButton(name).evaluate((row) => row.getBoundingClientRect());
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width / 2 - 130, box.y + box.height / 2, { steps: 10 });
  }

  /** Answers an API route in place of the server: with a status, a text, or never. */
  async stubRoute(
    route: 'transcribe' | 'generate',
    response: number | { text: string } | 'pending',
  ) {
    await this.page.route(`**/${route}`, async (request) => {
      if (response !== 'pending') {
        await request.fulfill(
          typeof response === 'number' ? { status: response } : { json: response },
        );
      }
    });
  }
}

export const test = base.extend<{ app: AppDriver }>({
  app: ({ page }, provideFixture) => provideFixture(new AppDriver(page)),
});
