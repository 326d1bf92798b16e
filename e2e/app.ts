import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

export async function launchChromium(extraArgs = []) {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      ...extraArgs,
    ],
  });
}

/** The app in a phone-sized window, driven by the words on its screens. */
export async function openApp(
  browser,
  url,
  { width = 390, height = 844, textScale = 1, prepare = _page => {} } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    timezoneId: 'Europe/London',
  });
  const page = await context.newPage();
  if (textScale !== 1) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * textScale },
    });
  }
  await prepare(page);
  page.setDefaultTimeout(10_000);
  const find = (role, name) => page.getByRole(role, { name, exact: true });
  const app = {
    page,
    context,
    find,
    tap: (name, role = 'button') => find(role, name).last().click(),
    tab: name => app.tap(name, 'tab'),
    see: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) {
        await page
          .getByLabel(label, { exact: true })
          .filter({ visible: true })
          .fill(value);
      }
    },
    async signIn({ email, password }) {
      await app.fill({ 'E-mail': email, Password: password });
      await app.tap('Sign in');
      await find('tab', 'Races').waitFor();
      return app;
    },
    async createAccount(email, password) {
      await app.tap('Create an account');
      await app.fill({ 'E-mail': email, Password: password });
      await app.tap('Create account');
    },
    async chooseFile(csv) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap('Choose a file');
      await (
        await chooser
      ).setFiles({
        name: 'log.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(csv),
      });
    },
    async addRace(name, time) {
      await app.tap('Add race');
      await app.fill({ 'Race name': name, 'Official time': time });
      await app.tap('Save');
    },
  };
  await page.goto(url);
  return app;
}
