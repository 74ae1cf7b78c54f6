if (!process.env.PIXDROBE_PORT) {
  throw new Error('PIXDROBE_PORT is unset; run Playwright through scripts/with-emulators.ts');
}

export const APP_PORT = Number(process.env.PIXDROBE_PORT);
